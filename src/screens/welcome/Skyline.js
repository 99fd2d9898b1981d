import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const FAR_MOUNTAINS =
  'M0 92l38-30 24 17 44-45 30 32 20-11 40 40 42-36 20 14 36-61 12 9 26 52 26-20 32 30v117H0z';
const NEAR_HILLS = 'M0 132c50-22 96-20 150-4s130 6 240-22v94H0z';
const BUILDINGS =
  'M14 200v-82l25-20 25 20v82zM70 200V96h58v104zM134 200v-70l22-17 22 17v70z' +
  'M186 200v-92l10-30 10 30v92zM214 200v-78l10-12h44l10 12v78zM286 200v-72h62v72z';
const CRANE = 'M360 200V76M296 88h86M304 88l56-12 20 12M312 88v18M305 107h14v7h-14z';
const WINDOW_GRIDS = [
  { x: 25, y: 124, columnCount: 2, rowCount: 3, pitch: 20 },
  { x: 79, y: 106, columnCount: 3, rowCount: 4, pitch: 16 },
  { x: 144, y: 136, columnCount: 2, rowCount: 2, pitch: 16 },
  { x: 192, y: 114, columnCount: 1, rowCount: 1, pitch: 0 },
  { x: 225, y: 128, columnCount: 3, rowCount: 2, pitch: 17 },
  { x: 296, y: 138, columnCount: 3, rowCount: 2, pitch: 17 },
];
const WINDOWS = WINDOW_GRIDS.flatMap(({ x, y, columnCount, rowCount, pitch }) =>
  Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: x + (index % columnCount) * pitch,
    y: y + Math.floor(index / columnCount) * 17,
  })),
);

/** A town and a building site below the Alps, along the bottom edge of its parent. */
export function Skyline() {
  const { colors } = useTheme().theme;
  return (
    <View aria-hidden style={styles.skyline}>
      <Svg width="100%" height="100%" viewBox="0 0 390 200">
        <Path d={FAR_MOUNTAINS} fill={colors.white} opacity={0.07} />
        <Path d={NEAR_HILLS} fill={colors.white} opacity={0.06} />
        <Path d={BUILDINGS} fill={colors.header} />
        <Path d={BUILDINGS} fill={colors.black} opacity={0.22} />
        <Path d={CRANE} fill="none" stroke={colors.black} strokeWidth={2.5} opacity={0.28} />
        <G fill={colors.white}>
          {WINDOWS.map((position, index) => (
            <Rect
              key={index}
              {...position}
              width={8}
              height={10}
              rx={1.5}
              opacity={index % 5 === 2 ? 0.85 : 0.2}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  skyline: { position: 'absolute', left: 0, right: 0, bottom: 0, aspectRatio: 390 / 200 },
});
