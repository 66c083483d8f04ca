import {
  FIELD_STATE_NAMES,
  isOpen,
  squareBox,
  type Box,
  type DocumentDetail,
  type PageSize
} from '@esign/domain';
import type { ComponentProps } from 'react';
import { useFormat, useLanguage, useStrings } from '@/lang';
import { paper, signerColour } from '@/theme';
import type { MarkFace } from './MarkFace';

interface Field extends Omit<ComponentProps<typeof MarkFace>, 'width' | 'height'> {
  box: Box;
  /** It is part of the PDF by now, and not only a promise of where it will go. */
  inFile: boolean;
}

/** The signature boxes and stamps on a page, each as it stands. */
export function useFields(document: DocumentDetail, page: number, size: PageSize): Field[] {
  const { reader } = useStrings();
  const states = FIELD_STATE_NAMES[useLanguage()];
  const format = useFormat();
  const open = isOpen(document.status);
  const onPaper = { wash: paper.sheet, inFile: true };

  const signatures = document.signatures.flatMap(
    ({ box, moreBoxes, initials, fullName, state, signedAt, isMine }, position): Field[] => {
      const isMyTurn = open && isMine && state === 'ready';
      const standing = open || state === 'rejected' ? states[state] : reader.notSigned;
      const look = signedAt
        ? { ...onPaper, note: `${states.signed} ${format.dateTime(signedAt)}` }
        : { inFile: false, dashed: !isMyTurn, note: isMyTurn ? reader.signHere : standing };
      return [...(box ? [box] : []), ...moreBoxes, ...initials]
        .filter(place => place.page === page)
        .map(place => ({ box: place, name: fullName, ...signerColour(position), ...look }));
    }
  );

  const stamps = document.stamps
    .filter(stamp => stamp.page === page)
    .map((stamp): Field => ({
      box: squareBox('stamp', stamp, size),
      icon: 'ribbon-outline',
      name: reader.stamp,
      ink: paper.stamp,
      ...(stamp.state === 'affixed'
        ? onPaper
        : { wash: paper.stampWash, inFile: false, dashed: true })
    }));

  return [...signatures, ...stamps];
}
