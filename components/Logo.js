import { Image } from 'expo-image';

export default function Logo({ size = 60 }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={require('../assets/logo.svg')}
      style={{ width: size, height: size }}
    />
  );
}
