import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components';
import { ConnectionProvider } from '@/contexts/ConnectionContext';
import { MailedLinkProvider, useMailedLink } from '@/contexts/MailedLinkContext';
import { PreferencesProvider, usePreferences } from '@/contexts/PreferencesContext';
import { SessionProvider, useSession } from '@/contexts/SessionContext';
import { palettes } from '@/theme';

void SplashScreen.preventAutoHideAsync();

const fonts = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font
};

export function AppFrame() {
  const [fontsLoaded, fontError] = useFonts(fonts);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PreferencesProvider>
        <SessionProvider>
          <ConnectionProvider>
            <MailedLinkProvider>{(fontsLoaded || fontError) && <Gates />}</MailedLinkProvider>
          </ConnectionProvider>
        </SessionProvider>
      </PreferencesProvider>
    </GestureHandlerRootView>
  );
}

/** A route that is not allowed does not exist, so no link or gesture reaches it. The first that is, opens. */
function Gates() {
  const { user, mustChangePassword, company, removedFrom } = useSession();
  const { scheme } = usePreferences();
  const admitted = user !== null && !mustChangePassword;
  const { awaitedCompanyId = company?.companyId } = useMailedLink();
  const inCompany = company !== null && company.companyId === awaitedCompanyId;
  const barStyle = scheme === 'dark' ? 'light' : 'dark';

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].ground } };
  }, [scheme]);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={admitted && inCompany}>
          <Stack.Screen name="(drawer)" />
        </Stack.Protected>
        <Stack.Protected guard={admitted}>
          <Stack.Screen name="companies" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null}>
          <Stack.Screen name="change-password" />
        </Stack.Protected>
        <Stack.Protected guard={user === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {/* A sign-out or a removal outdates whatever it says. */}
      <ToastHost key={removedFrom ?? user?.id} />
    </ThemeProvider>
  );
}
