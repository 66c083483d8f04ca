import { router } from 'expo-router';
import { RoundButton } from '@/components';
import { useStrings } from '@/lang';

/** Opens the tutorial over Bulk sign, which stays as it is underneath. */
export function HelpButton() {
  const t = useStrings().bulk;
  return <RoundButton icon="help" label={t.help} onPress={() => router.push('/tutorial')} />;
}
