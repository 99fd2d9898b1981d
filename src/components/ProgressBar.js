import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTranslation } from '../hooks/useTranslation';
import { makeStyles } from '../theme/makeStyles';

/** `percent` is 0 to 100. `label` is the accessible name. */
export function ProgressBar({ percent, label, tone = 'primary', style }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, durationsMs } = useTheme().theme;
  const duration = durationsMs.long;
  const animatedWidth = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`, { duration }) }),
    [percent, duration],
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, animatedWidth]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.neutralTint },
  fill: { height: '100%', borderTopRightRadius: 3, borderBottomRightRadius: 3 },
}));
