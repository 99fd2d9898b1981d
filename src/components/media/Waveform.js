import { MAX_WAVEFORM_LEVEL } from '@constata/core';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

const BAR_WIDTH = 3;

/** One bar per entry of `levels`; the first `activeFraction` (0 to 1) of them are emphasised. */
export function Waveform({ levels, height, activeFraction = 1 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.waveform, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= activeFraction * levels.length && styles.inactiveBar,
            { height: (level / MAX_WAVEFORM_LEVEL) * height },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  waveform: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    flexShrink: 1,
    borderRadius: BAR_WIDTH,
    backgroundColor: colors.primary,
  },
  inactiveBar: { opacity: 0.35 },
}));
