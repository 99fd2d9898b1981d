import { convertStrokeToPathData } from '@constata/core';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { lightColors } from '../../theme/palettes';

const STROKE_WIDTH = 3;

const Stroke = memo(({ stroke }) => <Path d={convertStrokeToPathData(stroke)} />);

/** Draws `strokes` in dark ink, whatever the theme. `viewBox` is a result of fitStrokes. */
export function Ink({ strokes, size, viewBox: { x, y, width, height, scale } }) {
  return (
    <Svg
      width={size.width}
      height={size.height}
      viewBox={`${x} ${y} ${width} ${height}`}
      aria-hidden
    >
      <G
        fill="none"
        stroke={lightColors.text}
        strokeWidth={STROKE_WIDTH / scale}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {strokes.map((stroke, index) => (
          <Stroke key={index} stroke={stroke} />
        ))}
      </G>
    </Svg>
  );
}
