import { useTheme } from '@rneui/themed';
import Svg, { Path, Rect } from 'react-native-svg';

/** The app icon: a check mark that leaves an open C. */
export function Logo({ size = 88 }) {
  const { colors } = useTheme().theme;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.white} />
      <Path
        d="M63 27.5A26 26 0 1 0 68.5 62.6M37 48l10 10 27-25"
        fill="none"
        stroke={colors.brand}
        strokeWidth={8.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
