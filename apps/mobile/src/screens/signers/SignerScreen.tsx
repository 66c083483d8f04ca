import { SIGNER_PHOTOS, type SignerDetail, type SignerPhoto } from '@esign/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Image, type ScrollView } from 'react-native';
import { useSigner, useSignerPhoto } from '@/api/signers';
import { Button, Card, LabelledValue, Loaded, Notice, Screen } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { corner } from '@/theme';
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
  const resubmit = query.data?.canResubmit && (
    <Button
      label={t.submitAgain}
      needsConnection
      onPress={() => router.push({ pathname: '/signers/new', params: { again: id } })}
    />
  );
  return (
    <Screen title={t.detailTitle} scrollRef={scroller} onRefresh={query.refetch} footer={resubmit}>
      <Loaded query={query}>{signer => <SignerDetails signer={signer} />}</Loaded>
    </Screen>
  );
}

function SignerDetails({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const format = useFormat();
  const { phone, maskedNationalId } = signer;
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
        <LabelledValue label={t.consentRecorded} value={format.dateTime(signer.consentAt)} />
      </Card>
      {signer.canSeePhotos &&
        SIGNER_PHOTOS.map(photo => <StoredPhoto key={photo} signer={signer} photo={photo} />)}
      {signer.canApprove && <Notice message={t.reviewGuide} />}
      {isForAnotherAdmin && <Notice message={t.anotherAdmin} />}
      {/* Under the photos, so that nobody approves without having scrolled past them. */}
      <ReviewActions signer={signer} />
    </>
  );
}

function StoredPhoto({ signer, photo }: { signer: SignerDetail; photo: SignerPhoto }) {
  const { name } = useStrings().signers.photos[photo];
  return (
    <Card padded heading={name}>
      <Loaded query={useSignerPhoto(signer, photo)}>
        {uri => (
          <Image
            accessible
            role="img"
            aria-label={name}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: '100%', aspectRatio: 1, borderRadius: corner.control }}
          />
        )}
      </Loaded>
    </Card>
  );
}
