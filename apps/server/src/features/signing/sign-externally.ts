import { OTP, type DrawnSignature } from '@esign/domain';
import { forgetDrawnSignature, saveDrawnSignature } from '../accounts/drawn-signature';
import { sendOtp } from '../accounts/otp/send-otp';
import { redeemOtp } from '../accounts/otp/verify-otp';
import { consentingIdentity } from './signer-identity';
import { instant } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import type { ExternalSigner } from './external-signer';
import { signDocument } from './sign-documents';
import { requireTurn } from './signatory';

const holderOf = ({ field }: ExternalSigner) => `signer:${field.signerId}`;

/** Call it only on the signer's consent: the code that it mails is all that signing then takes. */
export async function sendSigningCode(services: Services, signer: ExternalSigner): Promise<void> {
  const { document, field, email } = signer;
  requireTurn(document, field, services.clock.now());
  await sendOtp(services, {
    holder: holderOf(signer),
    purpose: 'sign',
    scope: document.id,
    email,
    reason: {
      id: `Kode ini untuk menandatangani “${document.title}”.`,
      en: `It is for signing “${document.title}”.`
    }
  });
}

/** Kept here and not in the page, which a phone may discard while its owner reads their mail. */
export async function awaitedChallenge({ db, clock }: Services, signer: ExternalSigner) {
  const challenge = await db
    .selectFrom('otpChallenges')
    .select(['id', 'attempts'])
    .where('holder', '=', holderOf(signer))
    .where('scope', '=', signer.document.id)
    .where('state', '=', 'open')
    .where('attempts', '<', OTP.attempts)
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();
  return challenge && { id: challenge.id, attemptsLeft: OTP.attempts - challenge.attempts };
}

/** The code also vouches for a change to their drawn signature: a new one, or null to erase it. */
export async function signExternally(
  services: Services,
  signer: ExternalSigner,
  code: string,
  drawn?: DrawnSignature | null
) {
  const { document, field } = signer;
  if (field.state === 'signed') return;
  requireTurn(document, field, services.clock.now());

  const challengeId = (await awaitedChallenge(services, signer))?.id;
  if (!challengeId) throw new ApiError('otp_spent');
  const answer = { holder: holderOf(signer), purpose: 'sign', challengeId, code } as const;
  const scope = await redeemOtp(services, answer, async (tx, documentId) => {
    if (drawn) await saveDrawnSignature(tx, signer.actorId, drawn);
    if (drawn === null) await forgetDrawnSignature(tx, signer.actorId);
    return documentId;
  });
  await signDocument(
    services,
    {
      ...signer,
      method: 'otp',
      covers: id => id === scope,
      identity: tx => consentingIdentity(tx, field.signerId, field.addressedAt)
    },
    document.id
  );
}
