import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

/** One line of feedback under a control. Screen readers announce the `error` tone. */
export function InlineMessage({ message, tone = 'error', icon = TONE_ICONS[tone], style }) {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View role={isError ? 'alert' : 'status'} aria-live="polite" style={[styles.row, style]}>
      <Icon name={icon} size={16} allowFontScaling color={tone} style={styles.icon} />
      <Text variant="secondary" weight="medium" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
  message: { flexShrink: 1 },
});
