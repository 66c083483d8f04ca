import { Image } from 'react-native';
import icon from '@assets/mark.png';

export function BrandMark() {
  return <Image aria-hidden alt="" source={icon} style={{ width: 76, height: 76 }} />;
}
