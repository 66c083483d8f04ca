import { errorMessage, loginRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { signIn } from '@/api/account';
import { useServerHost } from '@/api/server-address';
import { Button, defineStyles, FailureNotice, FormField, Notice, Screen, Text } from '@/components';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { languageNames, useStrings } from '@/lang';
import { gap } from '@/theme';
import { BiometricSignIn } from './BiometricSignIn';
import { BrandMark } from './BrandMark';
import { ForgotPasswordSheet } from './ForgotPasswordSheet';
import { ServerSheet } from './ServerSheet';

export function SignInScreen() {
  const styles = useStyles();
  const t = useStrings();
  const { language, choose } = usePreferences();
  const { expired } = useSession();
  const host = useServerHost();
  const [sheet, setSheet] = useState<'forgot' | 'server'>();
  const form = useForm({
    resolver: zodResolver(loginRequest),
    defaultValues: { email: '', password: '' }
  });
  const typedEmail = useWatch({ control: form.control, name: 'email' });
  const attempt = useMutation({ mutationFn: (enter: () => Promise<void>) => enter() });

  const submit = form.handleSubmit(credentials => {
    if (!host) setSheet('server');
    else if (!attempt.isPending) attempt.mutate(() => signIn(credentials));
  });
  const otherLanguage = language === 'en' ? 'id' : 'en';

  return (
    <Screen
      leading="none"
      worksOffline
      actions={
        <Button
          variant="plain"
          compact
          icon="language-outline"
          label={languageNames[otherLanguage]}
          onPress={() => choose({ language: otherLanguage })}
        />
      }
    >
      <View style={styles.column}>
        <View style={styles.brand}>
          <BrandMark />
          <Text role="heading" variant="headline" centered>
            {t.common.appName}
          </Text>
          <Text tone="muted" centered>
            {t.account.tagline}
          </Text>
        </View>
        {expired && attempt.isIdle && (
          <Notice message={errorMessage('unauthenticated', language)} />
        )}
        <FormField
          control={form.control}
          name="email"
          kind="email"
          autoComplete="username"
          label={t.account.email}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          control={form.control}
          name="password"
          kind="password"
          label={t.account.password}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
        />
        <FailureNotice error={attempt.error} />
        <View style={styles.actions}>
          <Button label={t.account.signIn} busy={attempt.isPending} onPress={submit} />
          <BiometricSignIn
            typedEmail={typedEmail}
            disabled={attempt.isPending}
            onAttempt={attempt.mutate}
          />
          <Button
            variant="plain"
            label={t.account.forgot.open}
            onPress={() => setSheet('forgot')}
          />
        </View>
      </View>
      <Button
        variant="plain"
        compact
        icon="server-outline"
        label={host ? t.account.server.current(host) : t.account.server.unset}
        onPress={() => setSheet('server')}
      />
      {sheet === 'server' && (
        <ServerSheet onClose={() => setSheet(undefined)} onChanged={attempt.reset} />
      )}
      {sheet === 'forgot' && (
        <ForgotPasswordSheet email={typedEmail} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: gap.lg,
    paddingHorizontal: gap.xs
  },
  brand: { alignItems: 'center', gap: gap.sm, paddingBottom: gap.lg },
  actions: { gap: gap.sm, paddingTop: gap.xs }
}));
