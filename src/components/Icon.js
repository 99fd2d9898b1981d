import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '@rneui/themed';

/** A decorative Ionicons glyph. `color` is a key of the theme's colors. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { theme } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} style={style} />;
}
