import { Image } from 'expo-image';

import logoImage from '../../../assets/splash-icon.png';

export function Logo({ size }) {
  return <Image source={logoImage} accessibilityLabel="" aria-hidden style={{ width: size, height: size }} />;
}
