import { PASSWORD_RULES, unmetPasswordRules } from '@esign/domain';
import { View } from 'react-native';
import { defineStyles, Icon, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';

/** Ticks each rule off as the password comes to meet it. */
export function PasswordRules({ password }: { password: string }) {
  const styles = useStyles();
  const words = useStrings().account.change;
  const unmet = unmetPasswordRules(password);
  return (
    <View role="list" style={styles.list}>
      {PASSWORD_RULES.map(rule => {
        const met = !unmet.includes(rule);
        const tone = met ? 'good' : 'muted';
        return (
          <View
            key={rule}
            accessible
            role="listitem"
            aria-label={`${words.rules[rule]}: ${met ? words.met : words.unmet}`}
            style={styles.rule}
          >
            <Icon name={met ? 'checkmark-circle' : 'ellipse-outline'} size={16} tone={tone} />
            <Text variant="caption" tone={tone} style={styles.words}>
              {words.rules[rule]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(() => ({
  list: { gap: gap.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 }
}));
