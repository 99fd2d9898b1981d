import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '@rneui/themed';
import { memo } from 'react';

/** A decorative Ionicons glyph. `color` is a key of the theme's colors; other props are Text's. */
export const Icon = memo(({ name, size = 20, color = 'text', ...props }) => {
  const { theme } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} {...props} />;
});
