import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, Text } from '@/components';
import { clipboard } from '@/device/clipboard';
import { useStrings } from '@/lang';
import { corner, gap, paper } from '@/theme';

export const QrCard = memo(function QrCard({ verifyUrl }: { verifyUrl: string }) {
  const t = useStrings().detail;
  const [copied, setCopied] = useState(false);
  return (
    <Card padded heading={t.qr} style={styles.card}>
      {/* Dark on white in both schemes, with the margin that scanners need. */}
      <View accessible role="img" aria-label={t.qrDescription} style={styles.code}>
        <QRCode value={verifyUrl} size={148} color={paper.ink} backgroundColor={paper.sheet} />
      </View>
      <Text variant="caption" tone="muted" centered>
        {t.qrHint}
      </Text>
      <Button
        compact
        variant="tinted"
        icon={copied ? 'checkmark' : 'link-outline'}
        label={copied ? t.linkCopied : t.copyLink}
        onPress={() => void clipboard.write(verifyUrl).then(setCopied)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  code: { padding: gap.lg, borderRadius: corner.control, backgroundColor: paper.sheet }
});
