import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CORNER_RADIUS = 24;
const CORNER_ARM_LENGTH = 22;
const CORNER_ANGLES = [0, 90, 180, 270];

/** Dims the camera image around a centred square with corner marks. */
export function ScanFrame() {
  const { colors } = useTheme().theme;
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  const size = Math.min(width * 0.7, height * 0.45);
  const left = (width - size) / 2;
  const top = (height - size) / 2;
  const edge = size - 2 * CORNER_RADIUS;
  const drawArc = (xSign, ySign) =>
    `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${xSign * CORNER_RADIUS} ${ySign * CORNER_RADIUS}`;
  const opening =
    `M${left + CORNER_RADIUS} ${top}h${edge}${drawArc(1, 1)}v${edge}${drawArc(-1, 1)}` +
    `h${-edge}${drawArc(-1, -1)}v${-edge}${drawArc(1, -1)}z`;
  const cornerMark =
    `M${left} ${top + CORNER_RADIUS + CORNER_ARM_LENGTH}v${-CORNER_ARM_LENGTH}` +
    `${drawArc(1, -1)}h${CORNER_ARM_LENGTH}`;

  return (
    <View aria-hidden style={styles.frame} onLayout={event => setLayout(event.nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Path d={`M0 0H${width}V${height}H0z${opening}`} fillRule="evenodd" fill={colors.scrim} />
        {CORNER_ANGLES.map(angle => (
          <Path
            key={angle}
            d={cornerMark}
            transform={`rotate(${angle} ${width / 2} ${height / 2})`}
            fill="none"
            stroke={colors.white}
            strokeWidth={5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
