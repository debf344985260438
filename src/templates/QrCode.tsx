import { create } from 'qrcode';
import Svg, { Path, Rect } from 'react-native-svg';
import { PRINT_COLORS } from '../theme';

/** ISO/IEC 18004 requires a blank margin of four modules. */
const QUIET_ZONE = 4;

export default function QrCode({ url, size }: { url: string; size: number }) {
  const { data, size: moduleCount } = create(url).modules;
  const pathData = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % moduleCount) + QUIET_ZONE} ${Math.floor(index / moduleCount) + QUIET_ZONE}h1v1h-1z`
      : '',
  ).join('');
  const side = moduleCount + 2 * QUIET_ZONE;
  return (
    <Svg
      role="img"
      aria-label="QR code of the link"
      width={size}
      height={size}
      viewBox={`0 0 ${side} ${side}`}
    >
      <Rect width={side} height={side} rx={2} fill={PRINT_COLORS.background} />
      <Path d={pathData} fill={PRINT_COLORS.foreground} />
    </Svg>
  );
}
