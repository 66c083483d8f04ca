import { isOpen, squareBox, type Box, type DocumentDetail, type PageSize } from '@esign/domain';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawsSignatures } from '@/device/PageDrawing';
import { useFormat, useStrings } from '@/lang';
import { paper, signerColour } from '@/theme';
import type { FileKey } from '@/types/files';
import { MarkFace } from './MarkFace';
import { PdfPage } from './PdfPage';

interface DocumentPageProps {
  document: DocumentDetail;
  file: FileKey;
  page: number;
  size: PageSize;
  frame: PageSize;
}

interface Field extends Omit<ComponentProps<typeof MarkFace>, 'width' | 'height'> {
  box: Box;
  /** It is part of the PDF by now, and not only a promise of where it will go. */
  inFile: boolean;
}

function useFields({ document, page, size }: DocumentPageProps): Field[] {
  const { reader } = useStrings();
  const format = useFormat();
  const open = isOpen(document.status);
  const onPaper = { wash: paper.sheet, inFile: true };

  const signatures = document.signatures.flatMap(
    ({ box, fullName, state, signedAt, isMine }, position): Field[] => {
      if (box?.page !== page) return [];
      const field = { box, name: fullName, ...signerColour(position) };
      if (signedAt)
        return [
          {
            ...field,
            ...onPaper,
            note: `${reader.fieldStates.signed} ${format.dateTime(signedAt)}`
          }
        ];
      const isMyTurn = open && isMine && state === 'ready';
      const standing = open || state === 'rejected' ? reader.fieldStates[state] : reader.notSigned;
      return [
        { ...field, inFile: false, dashed: !isMyTurn, note: isMyTurn ? reader.signHere : standing }
      ];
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

/** A page of a sent document, with each field's state from the server laid over it. */
export const DocumentPage = memo(function DocumentPage(props: DocumentPageProps) {
  const { document, file, page, frame } = props;
  const t = useStrings();
  const fields = useFields(props);
  const spoken = [
    t.reader.pageOf(page, document.pageCount),
    ...fields.map(({ name, note }) => (note ? `${name}: ${note}` : name))
  ];

  return (
    <View accessible role="img" aria-label={spoken.join('. ')} style={frame}>
      <PdfPage file={file} page={page} {...frame} />
      {fields.map(({ box, inFile, ...face }, index) => {
        if (inFile && drawsSignatures) return null;
        const area = { width: box.w * frame.width, height: box.h * frame.height };
        const corner = { left: box.x * frame.width, top: box.y * frame.height };
        return (
          <View key={index} style={[styles.field, corner, area]}>
            <MarkFace {...face} {...area} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({ field: { position: 'absolute' } });
