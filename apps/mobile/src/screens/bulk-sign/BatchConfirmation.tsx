import { View } from 'react-native';
import { Button, Card, defineStyles, Notice, Text } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { ReviewMark } from './ReviewMark';
import { isReviewed, reviewOf, type BulkDocument, type Reading } from './selection';
import { Spotlight } from './Spotlight';

/** What is about to be signed, led by whatever has not been looked at. */
export function BatchContents({
  documents,
  reading
}: {
  documents: readonly BulkDocument[];
  reading: Reading;
}) {
  const styles = useStyles();
  const t = useStrings().bulk;
  const rows = documents.map(document => ({ ...document, review: reviewOf(document, reading) }));
  const unread = rows.filter(({ review }) => !isReviewed(review));
  return (
    <>
      <View accessible>
        <Text variant="caption" tone="muted">
          {useCompany().name}
        </Text>
        <Text variant="label">{t.cannotUndo}</Text>
      </View>
      {unread.length > 0 ? (
        <Notice tone="caution" message={t.unread(unread.length, rows.length)} />
      ) : (
        <Notice icon="checkmark-circle-outline" message={t.allRead} />
      )}
      <Card>
        {[...unread, ...rows.filter(row => !unread.includes(row))].map(({ id, title, review }) => (
          <View key={id} accessible style={styles.row}>
            <Text variant="label">{title}</Text>
            <ReviewMark warns review={review} />
          </View>
        ))}
      </Card>
    </>
  );
}

interface ConfirmButtonsProps {
  /** Biometrics come first, so the code is offered as the other way. */
  offersCode: boolean;
  needsConnection?: boolean;
  busy?: boolean;
  onConfirm: (how: { byCode: boolean }) => void;
}

export function ConfirmButtons({ offersCode, onConfirm, ...button }: ConfirmButtonsProps) {
  const t = useStrings().bulk;
  return (
    <>
      <View>
        <Button {...button} label={t.confirm} onPress={() => onConfirm({ byCode: false })} />
        <Spotlight on="confirm" />
      </View>
      {offersCode && (
        <Button
          compact
          variant="plain"
          label={t.useCode}
          disabled={button.busy}
          onPress={() => onConfirm({ byCode: true })}
        />
      )}
    </>
  );
}

const useStyles = defineStyles(() => ({
  row: { gap: gap.xxs, paddingHorizontal: gap.lg, paddingVertical: gap.sm + 2 }
}));
