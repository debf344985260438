import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme';

/** A pen nib on a form's answer line. web/icon.svg has the same shapes. */
export default function BrandMark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={palette.primary} />
      <Path
        fill={palette.onPrimary}
        d="M26 11h12l1 6 5 11-10.9 17V29.3a3.2 3.2 0 1 0-2.2 0V45L20 28l5-11zM18.5 49h27a2 2 0 0 1 0 4h-27a2 2 0 0 1 0-4z"
      />
    </Svg>
  );
}
