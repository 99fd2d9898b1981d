import { useTheme } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'primary', size = 'small' }) {
  const { theme } = useTheme();
  return <ActivityIndicator aria-hidden color={theme.colors[color]} size={size} />;
}
