import { registerSignerRequest, SIGNER_PHOTOS, type SignerDetail } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { refusalOf } from '@/api/failure';
import {
  Button,
  Card,
  Checkbox,
  ConfirmDialog,
  FailureNotice,
  FormField,
  LeaveGuard,
  Notice,
  Screen,
  showFieldErrors
} from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { PhotoFields } from './PhotoFields';
import { RegistrationOutcome } from './RegistrationOutcome';
import { SignerRow } from './SignerRow';
import { usePhotos } from './use-photos';
import { useSubmission } from './use-submission';

const personSchema = registerSignerRequest.omit({ consent: true });
const TYPING_PAUSE_MS = 900;

interface RegistrationFormProps {
  title: string;
  /** The record that this form completes. */
  record?: SignerDetail;
  /** The user, registering themselves for the first time. */
  account?: { fullName: string; email: string; phone: string | null };
}

export function RegistrationForm({ title, account, ...given }: RegistrationFormProps) {
  const t = useStrings().signers;
  const [photos, setPhotos] = usePhotos();
  const [consents, setConsents] = useState(false);
  const submission = useSubmission(given.record);
  const { record, outcome, inTheWay, isPending, error } = submission;
  const known = record ?? account;
  const isSelf = useUser().email === known?.email;
  const needed = record?.photosNeeded ?? SIGNER_PHOTOS;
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

  const submit = form.handleSubmit(person =>
    submission.submit({ ...person, consent: 'true' }, photos).then(
      wasSaved => wasSaved && setPhotos({}),
      (failure: unknown) => showFieldErrors(form, failure)
    )
  );

  if (outcome) {
    return (
      <RegistrationOutcome
        title={title}
        signer={outcome}
        strays={submission.unanswered}
        onRetry={submission.reset}
      />
    );
  }

  const mayBeSaved = isPending || submission.unanswered.length > 0;
  // The phone's own contact card is no help with someone else's details.
  const autofill = isSelf ? {} : ({ autoComplete: 'off' } as const);
  return (
    <Screen
      title={title}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={isPending ? t.checking : t.submit}
            needsConnection
            disabled={!isValid || needed.some(photo => !photos[photo]) || !consents}
            busy={isPending}
            onPress={submit}
          />
        </>
      }
    >
      {record?.rejectReason && (
        <Notice tone="caution" title={t.lastReason} message={record.rejectReason} />
      )}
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
        needed={needed}
        problems={refusalOf(error)?.fields}
        disabled={isPending}
        onTaken={(photo, uri) => {
          submission.reset();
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
      <ConfirmDialog
        visible={inTheWay !== undefined}
        title={t.replaceTitle}
        message={t.replaceMessage(form.getValues('fullName'))}
        confirmLabel={t.replace}
        needsConnection
        onConfirm={submit}
        onCancel={submission.reset}
      >
        <Card footnote={inTheWay?.rejectReason ?? undefined}>
          {inTheWay && <SignerRow signer={inTheWay} />}
        </Card>
      </ConfirmDialog>
      <LeaveGuard
        title={mayBeSaved ? t.submittedTitle : t.discardTitle}
        message={mayBeSaved ? t.submittedMessage : t.discardMessage}
        confirmLabel={mayBeSaved ? t.leave : t.discard}
        cancelLabel={mayBeSaved ? t.stay : t.keepEditing}
        active={isDirty || Object.keys(photos).length > 0}
      />
    </Screen>
  );
}
