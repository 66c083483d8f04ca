import { registerSignerRequest, type SignerDetail } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { refusalOf } from '@/api/failure';
import { useRegisterSigner } from '@/api/signers';
import {
  Button,
  Card,
  Checkbox,
  FailureNotice,
  FormField,
  LeaveGuard,
  Screen,
  showFieldErrors
} from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { PhotoFields } from './PhotoFields';
import { RegistrationOutcome } from './RegistrationOutcome';
import { usePhotos } from './use-photos';

const personSchema = registerSignerRequest.omit({ consent: true });
const TYPING_PAUSE_MS = 900;

interface RegistrationFormProps {
  title: string;
  /** Someone whose email is settled: the user, or a rejected signer. */
  known?: { fullName: string; email: string; phone: string | null };
}

export function RegistrationForm({ title, known }: RegistrationFormProps) {
  const t = useStrings().signers;
  const isSelf = useUser().email === known?.email;
  const register = useRegisterSigner();
  const [photos, setPhotos] = usePhotos();
  const [consents, setConsents] = useState(false);
  const [outcome, setOutcome] = useState<SignerDetail>();
  const form = useForm({
    resolver: zodResolver(personSchema),
    mode: 'onTouched',
    defaultValues: {
      fullName: known?.fullName ?? '',
      email: known?.email ?? '',
      phone: known?.phone ?? '',
      nationalId: ''
    }
  });
  const { control, trigger, setFocus } = form;
  const { isValid, isDirty } = form.formState;

  // The last field is seldom left, and its keypad has no return key, so a pause counts as done.
  const nationalId = useWatch({ control, name: 'nationalId' });
  useEffect(() => {
    if (!nationalId) return;
    const pause = setTimeout(() => void trigger('nationalId'), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [nationalId, trigger]);

  const { idPhoto, selfie } = photos;
  const submit = form.handleSubmit(person => {
    if (!idPhoto || !selfie) return;
    register.mutate(
      { person: { ...person, consent: 'true' }, photos: { idPhoto, selfie } },
      {
        onSuccess(signer) {
          (signer.verification === 'rejected' ? haptics.fail : haptics.succeed)();
          setOutcome(signer);
          setPhotos({});
        },
        onError: error => showFieldErrors(form, error)
      }
    );
  });

  if (outcome) {
    return (
      <RegistrationOutcome title={title} signer={outcome} onRetry={() => setOutcome(undefined)} />
    );
  }

  // The phone's own contact card is no help with someone else's details.
  const autofill = isSelf ? {} : ({ autoComplete: 'off' } as const);
  return (
    <Screen
      title={title}
      footer={
        <>
          <FailureNotice error={register.error} />
          <Button
            label={register.isPending ? t.checking : t.submit}
            needsConnection
            disabled={!isValid || !idPhoto || !selfie || !consents}
            busy={register.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        {...autofill}
        control={control}
        name="fullName"
        kind="name"
        label={t.fullName}
        hint={t.fullNameHint}
        onSubmitEditing={() => setFocus(known ? 'phone' : 'email')}
      />
      <FormField
        {...autofill}
        control={control}
        name="email"
        kind="email"
        label={t.email}
        hint={t.emailHint}
        readOnly={known !== undefined}
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField {...autofill} control={control} name="phone" kind="phone" label={t.phone} />
      <FormField
        control={control}
        name="nationalId"
        kind="digits"
        autoComplete="off"
        label={t.nationalId}
        hint={t.nationalIdHint}
      />
      <PhotoFields
        photos={photos}
        problems={refusalOf(register.error)?.fields}
        disabled={register.isPending}
        onTaken={(photo, uri) => {
          register.reset();
          setPhotos(taken => ({ ...taken, [photo]: uri }));
        }}
      />
      <Card>
        <Checkbox
          label={isSelf ? t.ownConsent : t.consent}
          checked={consents}
          onChange={setConsents}
        />
      </Card>
      <LeaveGuard
        title={t.discardTitle}
        message={t.discardMessage}
        confirmLabel={t.discard}
        cancelLabel={t.keepEditing}
        active={isDirty || Boolean(idPhoto ?? selfie)}
      />
    </Screen>
  );
}
