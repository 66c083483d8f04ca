import { StyleSheet, View } from 'react-native';
import { useFormat, useStrings } from '@/lang';
import { fitInside } from '@/screens/reader/page-fit';
import { PdfPage } from '@/screens/reader/PdfPage';
import type { DraftFile } from './drafts/draft';

const KILOBYTE = 1024;

/** Such as "12 pages · 1.4 MB". */
export function useFileFacts({ pages, size }: DraftFile) {
  const { number } = useFormat();
  const kilobytes = Math.ceil(size / KILOBYTE);
  const weight = kilobytes < 1000 ? `${kilobytes} KB` : `${number(kilobytes / KILOBYTE)} MB`;
  return `${useStrings().wizard.file.pages(pages.length)} · ${weight}`;
}

interface FileCoverProps {
  file: DraftFile;
  width: number;
  height: number;
}

/** The file's first page, as large as fits. */
export function FileCover({ file, ...room }: FileCoverProps) {
  const [first] = file.pages;
  return (
    <View aria-hidden style={styles.stand}>
      {first && <PdfPage file={file.key} page={1} {...fitInside(first, room)} />}
    </View>
  );
}

const styles = StyleSheet.create({ stand: { alignItems: 'center' } });
