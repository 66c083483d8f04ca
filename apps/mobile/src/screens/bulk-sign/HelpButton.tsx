import { RoundButton } from '@/components';
import { useStrings } from '@/lang';
import { openTutorialOverBulkSign } from '@/screens/tutorial/progress';

/** Opens the tutorial over Bulk sign, which stays as it is underneath. */
export function HelpButton() {
  const t = useStrings().bulk;
  return <RoundButton icon="help" label={t.help} onPress={openTutorialOverBulkSign} />;
}
