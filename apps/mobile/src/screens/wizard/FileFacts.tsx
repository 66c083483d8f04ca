import { errorMessage } from '@esign/domain';
import { StyleSheet, View } from 'react-native';
import { useStore } from '@/api/store';
import { Icon, ProgressBar, Text, type IconName } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { useFailureText, useFormat, useLanguage, useStrings } from '@/lang';
import { gap } from '@/theme';
import { unsentOf, type DraftFile } from './drafts/draft';
import type { Wizard } from './use-wizard';

const KILOBYTE = 1024;

/** Such as "12 pages · 1.4 MB". */
export function useFileFacts({ pages, size }: DraftFile) {
  const { number } = useFormat();
  const kilobytes = Math.ceil(size / KILOBYTE);
  const weight = kilobytes < 1000 ? `${kilobytes} KB` : `${number(kilobytes / KILOBYTE)} MB`;
  return `${useStrings().wizard.file.pages(pages.length)} · ${weight}`;
}

/** Why the file cannot be sent, if it cannot. */
export function useFileRefusal({ refusal }: DraftFile) {
  const { missing } = useStrings().wizard.file;
  const language = useLanguage();
  return refusal === 'missing' ? missing : refusal && errorMessage(refusal, language);
}

/** Says where the draft's files are: on their way to the server, there, or only on the device. */
export function HandoverStatus({ wizard: { draft, sending } }: { wizard: Wizard }) {
  const t = useStrings().wizard.file;
  const explain = useFailureText();
  const online = useOnline();
  const { progress, isDue, failureOf } = sending.handover;
  const fraction = useStore(progress);
  const files = unsentOf(draft).flatMap(({ file }) => (file.refusal ? [] : file));
  const due = files.filter(isDue).length;
  const isUploading = due > 0 && online;
  const failure = files.map(failureOf).find(Boolean);
  if (files.length === 0) return null;

  const [icon, words]: [IconName, string] =
    due > 0
      ? online
        ? ['cloud-upload-outline', t.handingOver]
        : ['cloud-offline-outline', t.onDeviceOnly]
      : failure
        ? ['cloud-offline-outline', `${explain(failure)} ${t.uploadsAtSend}`]
        : ['cloud-done-outline', t.held];

  return (
    <View style={styles.whereabouts}>
      <View style={styles.line}>
        <Icon name={icon} size={18} />
        <Text aria-live="polite" variant="caption" tone="muted" style={styles.words}>
          {words}
        </Text>
      </View>
      {/* It keeps its room, so that nothing shifts under a finger as the upload ends. */}
      <View aria-hidden={!isUploading} style={!isUploading && styles.unseen}>
        <ProgressBar
          label={t.upload}
          value={(files.length - due + (isUploading ? fraction : 0)) / files.length}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whereabouts: { gap: gap.sm, paddingHorizontal: gap.xs },
  line: { flexDirection: 'row', gap: gap.sm },
  unseen: { opacity: 0 },
  words: { flex: 1 }
});
