import { LANGUAGES } from '@esign/domain';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { useServerHost } from '@/api/server-address';
import { Avatar, Card, Row, Screen, Segmented, Text, type IconName } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useUser } from '@/contexts/SessionContext';
import { languageNames, useStrings } from '@/lang';
import { gap } from '@/theme';
import { SignOutDialog } from '../account/SignOutDialog';
import { BiometricSettingRow } from '../authentication/BiometricSettingRow';
import { DrawnSignatureRow } from '../drawn-signature/DrawnSignatureRow';
import { ProfileSheet } from './ProfileSheet';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const t = useStrings();
  const user = useUser();
  const host = useServerHost() ?? '';
  const { language, appearance, choose } = usePreferences();
  const [correcting, setCorrecting] = useState(false);
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen title={t.menu.preferences} leading="menu">
      <Card>
        <Row
          strong
          title={user.fullName}
          subtitle={user.email}
          leading={<Avatar name={user.fullName} size={52} />}
        />
        <Row
          icon="person-outline"
          title={t.preferences.profile.title}
          subtitle={user.phone}
          onPress={() => setCorrecting(true)}
        />
        <DrawnSignatureRow />
      </Card>
      <Card heading={t.preferences.protection} inset="icon">
        <BiometricSettingRow />
        <Row
          icon="key-outline"
          title={t.account.change.title}
          onPress={() => router.push('/change-password')}
        />
      </Card>
      <Card heading={t.preferences.display} inset="icon">
        <ChoiceRow
          icon="language-outline"
          label={t.preferences.appLanguage}
          options={LANGUAGES.map(value => ({ value, label: languageNames[value] }))}
          value={language}
          onChange={value => choose({ language: value })}
        />
        <ChoiceRow
          icon="contrast-outline"
          label={t.preferences.appearance}
          options={APPEARANCES.map(value => ({ value, label: t.preferences.appearances[value] }))}
          value={appearance}
          onChange={value => choose({ appearance: value })}
        />
      </Card>
      <Card>
        <Row
          icon="log-out-outline"
          tone="bad"
          title={t.account.signOut.action}
          trailing={null}
          onPress={() => setLeaving(true)}
        />
      </Card>
      <Text variant="caption" tone="muted" centered>
        {t.preferences.build(Constants.expoConfig?.version ?? '', host)}
      </Text>
      {correcting && <ProfileSheet onClose={() => setCorrecting(false)} />}
      {leaving && <SignOutDialog userId={user.id} onCancel={() => setLeaving(false)} />}
    </Screen>
  );
}

function ChoiceRow<T>({
  icon,
  ...choice
}: ComponentProps<typeof Segmented<T>> & { icon: IconName }) {
  return (
    <View>
      <Row icon={icon} title={choice.label} style={{ minHeight: 0 }} />
      <View style={{ paddingHorizontal: gap.lg, paddingBottom: gap.lg }}>
        <Segmented {...choice} />
      </View>
    </View>
  );
}
