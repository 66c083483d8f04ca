import { fieldMessage } from '@esign/domain';
import type { StatusPillProps } from '@/components';
import { useLanguage, useStrings } from '@/lang';
import { useFileRefusal } from '../FileFacts';
import { useAdvice } from '../placement/use-advice';
import { problemsOfDocument } from '../problems';
import { doubtAbout, ownSignersOf, signersOf } from '../signer-edits';
import type { DocumentProps } from '../use-wizard';

/** What one of several documents still needs from its sender, in a word and in full. */
export function useStanding({
  wizard,
  document
}: DocumentProps): (StatusPillProps & { message: string }) | undefined {
  const t = useStrings().wizard.lot;
  const language = useLanguage();
  const { draft } = wizard;
  const { file } = document;
  const refusal = useFileRefusal(file);
  const advice = useAdvice({ wizard, document }).find(({ tone }) => tone === 'caution');
  const blocked = { tone: 'bad', icon: 'alert-circle-outline', label: t.cannotBeSent } as const;

  if (refusal) return { ...blocked, message: refusal };
  if (!ownSignersOf(document, draft)) {
    if (wizard.isBeingRead(file))
      return {
        tone: 'neutral',
        icon: 'time-outline',
        label: t.reading,
        message: t.stillReading(1)
      };
    const message = t[doubtAbout(document, draft) ?? 'notRead'];
    return { tone: 'bad', icon: 'person-outline', label: t.chooseItsSigner, message };
  }
  const [path, problem] = Object.entries(problemsOfDocument(document, draft))[0] ?? [];
  if (problem) {
    const who = signersOf(document, draft)[Number(path?.split('.')[1])]?.fullName;
    return {
      ...blocked,
      message: [who, fieldMessage(problem, language)].filter(Boolean).join(': ')
    };
  }
  return advice && { ...advice, icon: 'eye-outline', label: t.needsLook };
}
