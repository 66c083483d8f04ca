import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';
import { AppState, StyleSheet } from 'react-native';

/** Whether the camera was refused, which is looked at again on coming back from the settings. */
export function useCameraAccess() {
  const [permission, request, refresh] = useCameraPermissions();
  useEffect(() => {
    const returning = AppState.addEventListener('change', state => {
      if (state === 'active') void refresh();
    });
    return () => returning.remove();
  }, [refresh]);
  return {
    isDenied: permission?.status === 'denied',
    ask: async () => Boolean(permission?.granted) || (await request()).granted
  };
}

export interface Shutter {
  /** Answers with the photo's URI. The caller discards it. */
  release(): Promise<string>;
}

interface ViewfinderProps {
  facing: 'front' | 'back';
  onReady: () => void;
  onFailed: () => void;
  ref: Ref<Shutter>;
}

const WARM_UP = { tries: 20, pauseMs: 100 };

async function takePhoto(camera: CameraView | null, triesLeft = WARM_UP.tries): Promise<string> {
  try {
    const photo = await camera?.takePictureAsync({ quality: 0.8, imageType: 'jpg' });
    if (!photo) throw new Error('The camera has closed.');
    return photo.uri;
  } catch (error) {
    // A browser reports its camera ready before the first frame has come.
    const isEarly = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
    if (!isEarly || triesLeft === 0) throw error;
    await new Promise(resolve => setTimeout(resolve, WARM_UP.pauseMs));
    return takePhoto(camera, triesLeft - 1);
  }
}

/** The live picture, filling its parent. */
export function Viewfinder({ facing, onReady, onFailed, ref }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ release: () => takePhoto(camera.current) }), []);
  return (
    <CameraView
      ref={camera}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}
