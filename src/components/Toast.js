import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useTranslation } from '../hooks/useTranslation';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { Touchable } from './Touchable';

const SUCCESS_DURATION_MS = 2500;
const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Toasts stay clear of the header and the footer, so that their actions stay reachable.
const HEADER_HEIGHT = 60;
const FOOTER_HEIGHT = 76;
const LARGE_TEXT_FOOTER_HEIGHT = 102;
// At the largest text size, a toast would cover the field that it refers to.
const TEXT_PROPS = { variant: 'secondary', maxFontSizeMultiplier: 1.3 };
// The library's swipe gesture would cancel a press once the finger has moved by 2 points.
const BUTTON_PROPS = { cancelable: false };

const TOAST_CONFIG = {
  notice: ({ isVisible, props }) => <ToastContent isVisible={isVisible} {...props} />,
};

/**
 * Shows `message` at the top of the screen. With an `action`, `{ label, onPress }`, it stays longer
 * and so appears at the bottom, where it covers no tab and is within the thumb's reach.
 */
export function showToast({ message, tone = 'success', action }) {
  const durationMs = tone === 'success' ? SUCCESS_DURATION_MS : DURATION_MS;
  Toast.show({
    type: 'notice',
    // On Android the library does not lift a toast above the keyboard.
    position: action && !Keyboard.isVisible() ? 'bottom' : 'top',
    visibilityTime: action ? DURATION_WITH_ACTION_MS : durationMs,
    props: { message, tone, action },
  });
}

export function ToastHost() {
  const { durationsMs, spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const footerHeight = useIsLargeText() ? LARGE_TEXT_FOOTER_HEIGHT : FOOTER_HEIGHT;
  const duration = useReducedMotion() ? 0 : durationsMs.long;
  const animationConfig = useMemo(() => ({ type: 'timing', duration }), [duration]);

  // A dark toast stands out from the cards under it.
  return (
    <AppThemeProvider isAlwaysDark>
      <Toast
        config={TOAST_CONFIG}
        animationConfig={animationConfig}
        topOffset={insets.top + HEADER_HEIGHT + spacing.sm}
        bottomOffset={insets.bottom + footerHeight + spacing.sm}
      />
    </AppThemeProvider>
  );
}

function ToastContent({ isVisible, message, tone, action }) {
  const styles = useStyles();
  const { t } = useTranslation();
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
      <Text {...TEXT_PROPS} weight="medium" color="text" style={styles.message}>
        {message}
      </Text>
      {action ? (
        <Touchable {...BUTTON_PROPS} style={styles.action} onPress={runAction}>
          <Text {...TEXT_PROPS} weight="bold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      ) : (
        <IconButton
          {...BUTTON_PROPS}
          icon="close"
          size={20}
          label={t('dismiss')}
          style={styles.closeButton}
          onPress={() => Toast.hide()}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    ...shadows.floating,
    width: '92%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.inverse,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: 6 },
  closeButton: { marginRight: -spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
}));
