import { View } from 'react-native';
import { Button, Card, LabelledValue, Notice } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { Spotlight } from './Spotlight';

interface BatchConfirmationProps {
  count: number;
  /** Biometrics come first, so the code is offered as the other way. */
  offersCode: boolean;
  needsConnection?: boolean;
  onConfirm: (how: { byCode: boolean }) => void;
}

export function BatchConfirmation(props: BatchConfirmationProps) {
  const { count, offersCode, needsConnection, onConfirm } = props;
  const t = useStrings().bulk;
  return (
    <View style={{ gap: gap.md }}>
      <Card padded>
        <LabelledValue label={t.company} value={useCompany().name} />
        <LabelledValue label={t.count} value={t.documents(count)} />
      </Card>
      <Notice tone="caution" message={t.cannotUndo} />
      <View>
        <Button
          label={t.confirm}
          needsConnection={needsConnection}
          onPress={() => onConfirm({ byCode: false })}
        />
        <Spotlight on="confirm" />
      </View>
      {offersCode && (
        <Button variant="plain" label={t.useCode} onPress={() => onConfirm({ byCode: true })} />
      )}
    </View>
  );
}
