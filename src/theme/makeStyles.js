import { memoizeByObject } from '@constata/core';
import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';

/**
 * Returns a hook for the style sheet that `buildStyles(theme)` describes. Unlike RNEUI's makeStyles
 * it builds the sheet once per theme, not once per mounted component.
 */
export function makeStyles(buildStyles) {
  const getStyleSheet = memoizeByObject(theme => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme().theme);
  };
}

/** Returns one style per string in `valuesByName`, which sets `propertyName` to that string. */
export function mapToStyles(valuesByName, propertyName) {
  const entries = Object.entries(valuesByName).filter(([, value]) => typeof value === 'string');
  return Object.fromEntries(entries.map(([name, value]) => [name, { [propertyName]: value }]));
}
