import { Stack, usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { showToast, usePalette } from '@/components';
import { CompanyProvider, useCan, useCompany } from '@/contexts/CompanyContext';
import { useSession } from '@/contexts/SessionContext';
import { prepareToDraw } from '@/device/PageDrawing';
import { useStrings } from '@/lang';
import { corner } from '@/theme';
import { DrawerMenu } from './DrawerMenu';

/** Keyed by company, so that no screen carries anything over from the previous one. */
export function CompanyDrawer() {
  const { company } = useSession();
  const palette = usePalette();
  const t = useStrings();
  const { width } = useWindowDimensions();
  const atHome = usePathname() === '/';
  if (!company) return null;
  return (
    <CompanyProvider key={company.companyId} company={company}>
      <Drawer
        drawerContent={({ navigation }) => <DrawerMenu close={() => navigation.closeDrawer()} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          // Elsewhere, a swipe from the edge means back.
          swipeEnabled: atHome,
          overlayColor: palette.scrim,
          overlayAccessibilityLabel: t.common.shut,
          drawerStyle: {
            width: Math.min(width - 48, 340),
            backgroundColor: palette.raised,
            borderTopRightRadius: corner.sheet,
            borderBottomRightRadius: corner.sheet
          }
        }}
      />
    </CompanyProvider>
  );
}

/** Buttons are about to come or go, so the user is told why. */
function useNewsOfRole() {
  const t = useStrings();
  const { role } = useCompany();
  const known = useRef(role);
  useEffect(() => {
    if (known.current !== role) showToast(t.members.yourNewRole(t.common.roles[role]), 'info');
    known.current = role;
  }, [role, t]);
}

/** Every screen of a company, stacked on Home. Each draws its own header. */
export function CompanyStack() {
  const managesMembers = useCan('manageMembers');
  const managesQuota = useCan('manageQuota');
  useNewsOfRole();
  useEffect(() => prepareToDraw(), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={managesMembers}>
        <Stack.Screen name="members" />
      </Stack.Protected>
      <Stack.Protected guard={managesQuota}>
        <Stack.Screen name="stamps" />
      </Stack.Protected>
    </Stack>
  );
}
