import { createTheme, ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';
import { avatarColors, darkColors, lightColors } from './palettes';
import { tokens } from './tokens';

const themeOptions = { ...tokens, avatarColors, lightColors, darkColors };
const lightTheme = createTheme({ ...themeOptions, mode: 'light' });
const darkTheme = createTheme({ ...themeOptions, mode: 'dark' });

export function AppThemeProvider({ isAlwaysDark = false, children }) {
  const theme = useColorScheme() === 'dark' || isAlwaysDark ? darkTheme : lightTheme;
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
