import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { useFailureText, useStrings } from '@/lang';
import { gap, paper } from '@/theme';
import type { Drawing } from './use-drawing';

/** Lies over a page until it is drawn: a spinner, or why it is not coming. */
export function PageCover(props: {
  drawing: Drawing;
  error: unknown;
  wordless?: boolean;
  page: number;
}) {
  const {
    drawing: { state, retry },
    error,
    wordless,
    page
  } = props;
  const t = useStrings().reader;
  const explain = useFailureText();
  const failure = error ? `${t.pageFailed} ${explain(error)}` : t.pageFailed;
  return (
    <View style={styles.cover}>
      <View style={styles.news}>
        {state === 'coming' ? (
          <ActivityIndicator aria-hidden color={paper.inkMuted} />
        ) : (
          <Icon
            name={state === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
            size={32}
            color={paper.inkMuted}
          />
        )}
        {state !== 'coming' && !wordless && (
          <Text variant="caption" centered style={styles.reason}>
            {state === 'offline' ? t.pageOffline : failure}
          </Text>
        )}
        {state === 'failed' && !wordless && (
          <Button
            compact
            icon="refresh"
            label={t.retry}
            spokenLabel={t.retryPage(page)}
            onPress={() => void retry()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: paper.sheet },
  // Near the top, since the middle of a page may lie below a small screen.
  news: {
    flex: 1,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.md,
    padding: gap.lg
  },
  reason: { maxWidth: 280, color: paper.inkMuted }
});
