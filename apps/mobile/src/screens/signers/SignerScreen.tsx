import type { SignerDetail } from '@esign/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useSigner } from '@/api/signers';
import { Card, LabelledValue, Loaded, Notice, Screen } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { IdentityReview } from './IdentityReview';
import { DeleteAction, RegisterActions } from './RecordActions';
import { ReviewActions } from './ReviewActions';
import { VerificationHero } from './Verification';

export function SignerScreen() {
  const t = useStrings().signers;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSigner(id);
  const scroller = useRef<ScrollView>(null);
  const verification = query.data?.verification;
  // The verdict is given at the bottom, and shows at the top.
  useEffect(() => scroller.current?.scrollTo({ y: 0 }), [verification]);
  const resubmit = query.data?.canResubmit && <RegisterActions signer={query.data} />;
  return (
    <Screen title={t.detailTitle} scrollRef={scroller} onRefresh={query.refetch} footer={resubmit}>
      <Loaded query={query}>{signer => <SignerDetails signer={signer} />}</Loaded>
    </Screen>
  );
}

function SignerDetails({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const format = useFormat();
  const { phone, maskedNationalId, consentAt, linkSentAt } = signer;
  const Review = signer.canSeePhotos ? IdentityReview : ReviewActions;
  const isForAnotherAdmin = signer.awaiting === 'admin' && signer.canReject && !signer.canApprove;
  return (
    <>
      <VerificationHero signer={signer} />
      <Card padded>
        <LabelledValue label={t.email} value={signer.email} />
        {phone && <LabelledValue label={t.phone} value={phone} />}
        {maskedNationalId && <LabelledValue label={t.nationalId} value={maskedNationalId} />}
        <LabelledValue
          label={t.signsWhere}
          value={signer.isMember ? t.signsInApp : t.signsByLink}
        />
        {consentAt && (
          <LabelledValue label={t.consentRecorded} value={format.dateTime(consentAt)} />
        )}
        {linkSentAt && signer.canResubmit && (
          <LabelledValue label={t.invite.linkSent} value={format.dateTime(linkSentAt)} />
        )}
      </Card>
      {isForAnotherAdmin && <Notice message={t.anotherAdmin} />}
      {/* A verdict that is being given holds only for the submission that was on screen. */}
      <Review key={signer.submissionId} signer={signer} />
      {signer.canDelete && <DeleteAction signer={signer} />}
    </>
  );
}
