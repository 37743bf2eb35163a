import { Image } from 'expo-image';

const MARK_IMAGE = require('@/assets/mark.png');

export function BrandMark({ size }: { size: number }) {
  return (
    <Image
      accessibilityLabel=""
      aria-hidden
      source={MARK_IMAGE}
      style={{ width: size, height: size }}
    />
  );
}
