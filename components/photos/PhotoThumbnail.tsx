import { IconTile } from '@/components/common/IconTile';

interface PhotoThumbnailProps {
  /** Null shows the placeholder. */
  photoId: string | null;
  width: number;
  /** Defaults to `width`. */
  height?: number;
}

export function PhotoThumbnail({ width, height = width }: PhotoThumbnailProps) {
  return <IconTile icon="home" hue="teal" size={height} />;
}
