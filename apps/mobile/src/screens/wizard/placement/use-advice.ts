import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';
import type { Tone } from '@/theme';
import type { Draft, DraftDocument } from '../drafts/draft';
import { signersOf } from '../signer-edits';
import type { DocumentProps } from '../use-wizard';
import { awaitsSender, hasMoved, hidesText, marksOf, type Mark } from './marks';
import { useMarkLook } from './use-mark-look';

/** Names the marks that are no longer where the sender last saw them. */
export function useMovesText(document: DraftDocument, draft: Draft) {
  const t = useStrings().wizard.placement;
  const lookOf = useMarkLook(signersOf(document, draft));
  const moves = marksOf(document, draft)
    .filter(hasMoved)
    .map(mark => {
      const { spoken } = lookOf(mark);
      if (!mark.box) return t.lostItsPlace(spoken);
      return (mark.box.page === mark.was?.page ? t.movedOnPage : t.movedToPage)(
        spoken,
        mark.box.page
      );
    });
  return moves.join(' ');
}

interface Advice {
  tone: Tone;
  message: string;
  /** It will show in the signed file, so Review repeats it. */
  lasts?: boolean;
}

/** What the sender needs to know about where the marks are, the most pressing first. */
export function useAdvice({ wizard, document }: DocumentProps): Advice[] {
  const t = useStrings().wizard.placement;
  const online = useOnline();
  const { draft, readings } = wizard;
  const signers = signersOf(document, draft);
  const lookOf = useMarkLook(signers);
  const marks = marksOf(document, draft);
  const moves = useMovesText(document, draft);

  function about(wanted: (mark: Mark) => boolean | undefined, say: (names: string) => string) {
    const names = marks.filter(wanted).map(mark => lookOf(mark).name);
    return names.length > 0 ? say(names.join(', ')) : '';
  }

  const { file } = document;
  const answered = readings.answerTo(document)?.places?.signers ?? [];
  const lacksParaf = (page: number) =>
    answered.some(
      ({ box, moreBoxes, initials }, turn) =>
        box &&
        signers[turn]?.initials &&
        ![box, ...moreBoxes, ...initials].some(own => own?.page === page)
    );
  const withoutParaf = file.pages
    .map((_, index) => index + 1)
    .filter(lacksParaf)
    .join(', ');
  const isUnread = !online || !file.uploadId || Boolean(readings.answerTo(document)?.error);
  const isComing = wizard.isBeingRead(file);
  const isGuessed = isUnread && marks.some(({ by }) => by === 'device');
  const advice: Advice[] = [
    { tone: 'caution', message: about(mark => awaitsSender(mark, document), t.chooseItsPlace) },
    { tone: 'caution', message: about(hidesText, t.hidesText), lasts: true },
    { tone: 'caution', message: moves },
    { tone: 'caution', message: withoutParaf && t.noRoomForParaf(withoutParaf), lasts: true },
    { tone: 'info', message: !isGuessed ? '' : isComing ? t.stillReading : t.unread },
    {
      tone: 'info',
      message: about(({ onAddedPage }) => onAddedPage, t.goesOnAddedPage),
      lasts: true
    },
    { tone: 'caution', message: about(({ needsLook }) => needsLook, t.needsLook) }
  ];
  return advice.filter(({ message }) => message);
}
