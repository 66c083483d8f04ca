import { can, type Permission } from '@esign/domain';
import { router, usePathname } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Card, defineStyles, Icon, Row, type IconName } from '@/components';
import { useCompany, useRoleCheck } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import { useStrings, type Strings } from '@/lang';
import { corner, gap, size } from '@/theme';

const destinations = [
  { name: 'home', href: '/', icon: 'home-outline' },
  { name: 'documents', href: '/documents', icon: 'documents-outline' },
  { name: 'signers', href: '/signers', icon: 'id-card-outline' },
  { name: 'members', href: '/members', icon: 'people-outline', needs: 'manageMembers' },
  { name: 'certificate', href: '/certificate', icon: 'ribbon-outline' },
  { name: 'preferences', href: '/settings', icon: 'settings-outline' },
  { name: 'tutorial', href: '/tutorial', icon: 'school-outline' }
] as const satisfies {
  name: keyof Strings['menu'];
  href: string;
  icon: IconName;
  needs?: Permission;
}[];

export function DrawerMenu({ close }: { close: () => void }) {
  const styles = useStyles();
  const t = useStrings();
  const user = useUser();
  const company = useCompany();
  const pathname = usePathname();
  const { top, bottom, left } = useSafeAreaInsets();
  const shut = useDrawerStatus() === 'closed';
  useRoleCheck(shut ? pathname : 'menu');
  // A closed drawer is only moved aside. Keep it from screen readers and from the Tab key.
  const hidden = { 'aria-hidden': shut, inert: shut };

  function open(href: (typeof destinations)[number]['href']) {
    close();
    if (href === pathname) return;
    if (href === '/') router.dismissTo(href);
    else if (pathname === '/') router.push(href);
    else router.replace(href);
  }

  return (
    <View {...hidden} role="navigation" aria-label={t.menu.name} style={styles.fill}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + gap.lg, paddingBottom: bottom + gap.sm, paddingLeft: left + gap.md }
        ]}
      >
        <Card>
          <Row
            strong
            title={company.name}
            subtitle={t.common.roles[company.role]}
            leading={<Avatar name={company.name} />}
            trailing={<Icon name="swap-horizontal" size={20} tone="accent" />}
            aria-label={`${company.name}, ${t.common.roles[company.role]}. ${t.menu.switchCompany}`}
            onPress={() => {
              close();
              router.push('/companies');
            }}
          />
        </Card>
        <View style={styles.fill}>
          {destinations
            .filter(entry => !('needs' in entry) || can(company.role, entry.needs))
            .map(({ name, href, icon }) => (
              <Row
                key={name}
                title={t.menu[name]}
                icon={icon}
                strong={href === pathname}
                tone={href === pathname ? 'info' : undefined}
                trailing={null}
                style={[styles.entry, href === pathname && styles.current]}
                onPress={() => open(href)}
              />
            ))}
        </View>
        <Row
          strong
          title={user.fullName}
          subtitle={user.email}
          leading={<Avatar name={user.fullName} tone="neutral" />}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  fill: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, gap: gap.md, paddingRight: gap.md },
  entry: { minHeight: size.target + 4, borderRadius: corner.card - 4 },
  current: { backgroundColor: palette.tones.info.wash }
}));
