import type { SignerPhoto } from '@esign/domain';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, defineStyles, Notice, RoundButton, Sheet, Text } from '@/components';
import { Viewfinder, type Shutter } from '@/device/camera';
import { cameraPhotos } from '@/device/camera-photos';
import { useStrings } from '@/lang';
import { corner, gap, paper } from '@/theme';

interface CameraSheetProps {
  photo: SignerPhoto;
  onTaken: (uri: string) => void;
  onClose: () => void;
}

export function CameraSheet({ photo, onTaken, onClose }: CameraSheetProps) {
  const styles = useStyles();
  const t = useStrings().signers;
  const window = useWindowDimensions();
  const shutter = useRef<Shutter>(null);
  const isOpen = useRef(true);
  // Someone who registers another person points the back camera at them.
  const [facing, setFacing] = useState<'front' | 'back'>(photo === 'selfie' ? 'front' : 'back');
  const [isReady, setReady] = useState(false);
  const [isTaking, setTaking] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  async function take() {
    setTaking(true);
    const uri = await shutter.current?.release().catch(() => undefined);
    setTaking(false);
    setFailed(!uri);
    if (uri) (isOpen.current ? onTaken : cameraPhotos.discard)(uri);
  }

  const height = Math.min(window.height * 0.5, window.width, 560);
  return (
    <Sheet visible title={t.photos[photo].name} onClose={onClose}>
      <View aria-hidden style={[styles.frame, { height, width: height * 0.75 }]}>
        <Viewfinder
          ref={shutter}
          facing={facing}
          onReady={() => setReady(true)}
          onFailed={() => setFailed(true)}
        />
        <View style={[styles.outline, styles[photo]]} />
      </View>
      <Text tone="muted" centered>
        {t.photos[photo].guide}
      </Text>
      {hasFailed && <Notice tone="bad" message={t.cameraFailed} />}
      <View style={styles.controls}>
        <Button
          icon="camera-outline"
          label={t.takePhoto}
          disabled={!isReady}
          busy={isTaking}
          onPress={take}
          style={styles.shutter}
        />
        <RoundButton
          icon="camera-reverse-outline"
          label={t.switchCamera}
          disabled={isTaking}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
    </Sheet>
  );
}

const useStyles = defineStyles(() => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: paper.ink
  },
  outline: { borderWidth: 2, borderColor: paper.sheet },
  idPhoto: { width: '90%', aspectRatio: 85.6 / 54, borderRadius: corner.control },
  // Leaves room around the face, which the liveness check looks at too.
  selfie: { width: '52%', aspectRatio: 0.76, borderRadius: '50%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  shutter: { flex: 1 }
}));
