import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_THEME } from '../theme/theme';

const LOGO_SIZE = 64;

/** The app icon's mark: two crossing arrows. It keeps its colors in the dark theme. */
export function Logo() {
  const { primary, onPrimary } = LIGHT_THEME.colors;
  const stroke = {
    stroke: onPrimary,
    strokeWidth: 4.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  } as const;
  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={primary} />
      <Path {...stroke} opacity={0.55} d="M14 22h4c12 0 12 20 24 20h7m-6-6 6 6-6 6" />
      <Path {...stroke} d="M14 42h4c12 0 12-20 24-20h7m-6-6 6 6-6 6" />
    </Svg>
  );
}
