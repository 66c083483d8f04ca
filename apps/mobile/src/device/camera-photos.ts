import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import type { CameraPhotos } from '@/types/camera';

export const cameraPhotos: CameraPhotos = {
  // React Native's FormData streams a file that is described like this.
  uploadPart: async uri => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  discard(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  openSettings: () => Linking.openSettings()
};
