import { ROLES, type Role } from '@esign/domain';
import { View } from 'react-native';
import { Card, Checkbox } from '@/components';
import { useStrings } from '@/lang';

export function RoleChoice({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  const t = useStrings();
  return (
    <View role="radiogroup" aria-label={t.members.role}>
      <Card inset="icon">
        {ROLES.map(role => (
          <Checkbox
            key={role}
            radio
            strong
            label={t.common.roles[role]}
            subtitle={t.members.abilities[role]}
            checked={role === value}
            onChange={() => onChange(role)}
          />
        ))}
      </Card>
    </View>
  );
}
