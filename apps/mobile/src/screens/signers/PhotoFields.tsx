import { SIGNER_PHOTOS, type SignerPhoto } from '@esign/domain';
import { useState } from 'react';
import { Image, Keyboard } from 'react-native';
import { Button, Card, IconBadge, Notice, Row, Text } from '@/components';
import { useCameraAccess } from '@/device/camera';
import { cameraPhotos } from '@/device/camera-photos';
import { useStrings } from '@/lang';
import { corner } from '@/theme';
import { CameraSheet } from './CameraSheet';
import type { TakenPhotos } from './use-photos';

interface PhotoFieldsProps {
  photos: TakenPhotos;
  /** The server still has the others. */
  needed: readonly SignerPhoto[];
  /** What the server found wrong with each file. */
  problems?: Partial<Record<string, string>>;
  disabled: boolean;
  onTaken: (photo: SignerPhoto, uri: string) => void;
}

const THUMBNAIL = { width: 40, height: 40, borderRadius: corner.small };

export function PhotoFields({ photos, needed, problems, disabled, onTaken }: PhotoFieldsProps) {
  const t = useStrings().signers;
  const camera = useCameraAccess();
  const [taking, setTaking] = useState<SignerPhoto>();

  async function open(photo: SignerPhoto) {
    Keyboard.dismiss();
    if (await camera.ask()) setTaking(photo);
  }

  return (
    <>
      {camera.isDenied && <CameraDenied />}
      <Card heading={t.photosHeading} footnote={t.photosNote} inset="badge">
        {SIGNER_PHOTOS.map(photo => (
          <Row
            key={photo}
            title={t.photos[photo].name}
            subtitle={
              photos[photo] ? t.photoTaken : needed.includes(photo) ? t.photoMissing : t.photoKept
            }
            leading={
              photos[photo] ? (
                <Image aria-hidden source={{ uri: photos[photo] }} style={THUMBNAIL} />
              ) : (
                <IconBadge icon="camera-outline" size={THUMBNAIL.width} />
              )
            }
            disabled={disabled}
            onPress={() => void open(photo)}
          >
            {problems?.[photo] ? (
              <Text role="alert" variant="caption" tone="bad">
                {problems[photo]}
              </Text>
            ) : null}
          </Row>
        ))}
      </Card>
      {taking && (
        <CameraSheet
          photo={taking}
          onClose={() => setTaking(undefined)}
          onTaken={uri => {
            onTaken(taking, uri);
            setTaking(undefined);
          }}
        />
      )}
    </>
  );
}

function CameraDenied() {
  const t = useStrings().signers;
  const { openSettings } = cameraPhotos;
  return (
    <Notice
      tone="caution"
      icon="camera-outline"
      title={t.cameraDeniedTitle}
      message={openSettings ? t.cameraDenied : t.cameraDeniedInBrowser}
    >
      {openSettings && <Button compact label={t.openSettings} onPress={openSettings} />}
    </Notice>
  );
}
