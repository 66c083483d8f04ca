import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { withdrawDevice } from '@/api/biometrics';
import { ConfirmDialog, Sheet, SwitchRow } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { useBiometricWording } from './biometric-wording';
import { EnrolmentSteps } from './EnrolmentSteps';
import { useDeviceBiometrics } from './use-device-biometrics';

/** The switch in Settings, with the sheets that turn biometrics on and off. */
export function BiometricSettingRow() {
  const t = useStrings().authentication;
  const user = useUser();
  const { method, isEnrolled, isLoading } = useDeviceBiometrics();
  const { name, icon } = useBiometricWording(method);
  const [turning, setTurning] = useState<'on' | 'off'>();
  const withdrawal = useMutation({ mutationFn: () => withdrawDevice(user.id) });
  const close = () => {
    setTurning(undefined);
    withdrawal.reset();
  };

  return (
    <>
      <SwitchRow
        icon={icon}
        title={t.settingTitle}
        subtitle={method || isLoading ? t.settingHint(name) : t.unavailable}
        value={isEnrolled}
        disabled={!method && !isEnrolled}
        onChange={on => setTurning(on ? 'on' : 'off')}
      />
      <Sheet visible={turning === 'on'} guarded title={t.enrolTitle(name)} onClose={close}>
        <EnrolmentSteps methodName={name} onEnrolled={close} />
      </Sheet>
      <ConfirmDialog
        visible={turning === 'off'}
        title={t.turnOffTitle(name)}
        message={t.turnOffMessage}
        confirmLabel={t.turnOff}
        needsConnection
        busy={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() => withdrawal.mutate(undefined, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
