import { projectOutline } from '@constata/core';
import { useTheme } from '@rneui/themed';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

/** Draws `area`, the answer to an area field, in a box of `width` by `height`. */
export function AreaOutline({ area, width, height }) {
  const { colors } = useTheme().theme;
  const points = projectOutline(area.polygon, { width, height });
  const isClosed = area.areaM2 !== null;
  const Shape = isClosed ? Polygon : Polyline;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Shape
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={isClosed ? colors.primary : 'none'}
        fillOpacity={0.2}
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3}
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
