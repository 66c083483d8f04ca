import type { SignerDetail, SignerPhoto } from '@esign/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSignerPhoto } from '@/api/signers';
import { Button, Card, Loaded, Notice, Text } from '@/components';
import { useStrings } from '@/lang';
import { Doubts } from './Doubts';
import { ReviewActions } from './ReviewActions';
import { ZoomablePhoto } from './ZoomablePhoto';

/** One submission's photos, with the verdict under them so that nobody gives it unseen. */
export function IdentityReview({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const card = useStoredPhoto(signer, 'idPhoto');
  const selfie = useStoredPhoto(signer, 'selfie');
  return (
    <>
      <StoredPhoto photo={card}>
        <View>
          <Text variant="heading" centered>
            {signer.fullName}
          </Text>
          <Text tone="muted" centered>
            {`${t.nationalId} ${signer.maskedNationalId}`}
          </Text>
        </View>
      </StoredPhoto>
      <StoredPhoto photo={selfie} />
      <Doubts signer={signer} />
      {signer.canApprove && <Notice message={t.reviewGuide} />}
      <ReviewActions signer={signer} lacksPhotos={!card.isShown || !selfie.isShown} />
    </>
  );
}

function useStoredPhoto(signer: SignerDetail, kind: SignerPhoto) {
  const query = useSignerPhoto(signer, kind);
  const [isBroken, setBroken] = useState(false);
  return { kind, query, isBroken, setBroken, isShown: query.data !== undefined && !isBroken };
}

interface StoredPhotoProps {
  photo: ReturnType<typeof useStoredPhoto>;
  children?: ReactNode;
}

function StoredPhoto({ photo: { kind, query, isBroken, setBroken }, children }: StoredPhotoProps) {
  const { common, signers: t } = useStrings();
  const { name } = t.photos[kind];
  const fetchAgain = () => query.refetch().then(() => setBroken(false));
  return (
    <Card padded heading={name}>
      {isBroken ? (
        <Notice tone="bad" message={t.photoBroken}>
          <Button compact label={common.tryAgain} onPress={fetchAgain} />
        </Notice>
      ) : (
        <Loaded query={query}>
          {uri => (
            <ZoomablePhoto uri={uri} label={name} onBroken={() => setBroken(true)}>
              {children}
            </ZoomablePhoto>
          )}
        </Loaded>
      )}
    </Card>
  );
}
