import { makeStyles, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Toasts appear under the header, so that its actions stay reachable.
const HEADER_HEIGHT = 60;

const TOAST_CONFIG = {
  notice: ({ isVisible, props }) => <ToastContent isVisible={isVisible} {...props} />,
};

/** Shows `message` at the top of the screen. `action` is `{ label, onPress }`. */
export function showToast({ message, tone = 'success', action }) {
  Toast.show({
    type: 'notice',
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { message, tone, action },
  });
}

export function ToastHost() {
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT + spacing.sm} />;
}

function ToastContent({ isVisible, message, tone, action }) {
  const styles = useStyles();
  useAnnouncement(isVisible ? message : null);

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  // The library keeps a hidden toast mounted, where screen readers could still reach its action.
  if (!isVisible) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
      <Text variant="secondary" weight="medium" color="text" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="tinted" isCompact label={action.label} onPress={runAction} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    ...shadows.floating,
    width: '92%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
}));
