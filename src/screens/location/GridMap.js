import {
  convertCoordinateToPoint,
  convertPointToCoordinate,
  formatNumber,
  getMetersPerPixel,
} from '@constata/core';
import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Badge } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

const MIN_CELL_PIXELS = 32;
const MAX_TAP_DISTANCE = 10;
const MIN_LON_SPAN = 0.00005;
const MAX_LON_SPAN = 10;

/** Returns the smallest of 1, 2, 5, 10, 20 … metres that is at least MIN_CELL_PIXELS wide. */
function getCellMeters(metersPerPixel) {
  const minMeters = Math.max(1, metersPerPixel * MIN_CELL_PIXELS);
  const magnitude = 10 ** Math.floor(Math.log10(minMeters));
  return magnitude * [1, 2, 5, 10].find(factor => factor * magnitude >= minMeters);
}

function buildGridPath(origin, cellPixels, { width, height }) {
  const commands = [];
  for (let x = origin.x % cellPixels; x < width; x += cellPixels) {
    commands.push(`M${x} 0V${height}`);
  }
  for (let y = origin.y % cellPixels; y < height; y += cellPixels) {
    commands.push(`M0 ${y}H${width}`);
  }
  return commands.join('');
}

function panRegion(region, size, { changeX, changeY }) {
  const center = { x: size.width / 2 - changeX, y: size.height / 2 - changeY };
  return { ...region, ...convertPointToCoordinate(center, region, size) };
}

function zoomRegion(region, { scaleChange }) {
  const lonSpan = Math.min(MAX_LON_SPAN, Math.max(MIN_LON_SPAN, region.lonSpan / scaleChange));
  return { ...region, lonSpan };
}

/** A grid to scale, with the gestures of a map, for a build that has no map. */
export function GridMap({ region, targetRegion, size, onRegionChange, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const { t } = useTranslation('location');
  useEffect(() => onRegionChange(targetRegion), [onRegionChange, targetRegion]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(point => onPress(convertPointToCoordinate(point, region, size)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(event => onRegionChange(current => panRegion(current, size, event)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(event => onRegionChange(current => zoomRegion(current, event)));

  const metersPerPixel = getMetersPerPixel(region, size);
  const cellMeters = getCellMeters(metersPerPixel);
  const origin = convertCoordinateToPoint(targetRegion, region, size);
  return (
    <GestureDetector gesture={Gesture.Race(tap, Gesture.Simultaneous(pan, pinch))}>
      <View collapsable={false} style={styles.map}>
        <Svg width={size.width} height={size.height} aria-hidden>
          <Path
            d={buildGridPath(origin, cellMeters / metersPerPixel, size)}
            stroke={colors.strongBorder}
            strokeWidth={0.5}
          />
        </Svg>
        <Badge
          tone="neutral"
          icon="grid-outline"
          label={t('map.gridScale', { meters: formatNumber(cellMeters) })}
          style={styles.scale}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  map: { flex: 1, backgroundColor: colors.background },
  scale: { position: 'absolute', bottom: spacing.md, left: spacing.md },
}));
