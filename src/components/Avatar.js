import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  const lastInitial = initials.length > 1 ? initials[initials.length - 1] : '';
  return (initials[0] + lastInitial).toUpperCase();
}

function hashName(name) {
  return Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
}

/** A person's initials. The colour follows `colorIndex`, by default derived from `name`. */
export function Avatar({ name, label = name, size = 40, colorIndex = hashName(name), style }) {
  const { avatarColors } = useTheme().theme;
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: avatarColors[colorIndex % avatarColors.length],
  };
  const initialsSize = { fontSize: Math.round(size * 0.4), lineHeight: size };
  return (
    <View accessible role="img" aria-label={label} style={[styles.avatar, circle, style]}>
      <Text weight="bold" color="white" allowFontScaling={false} style={initialsSize}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
