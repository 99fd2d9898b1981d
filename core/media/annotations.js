import { z } from 'zod';

export const ANNOTATION_COLORS = { red: '#FF3B30', yellow: '#FFD60A', blue: '#0A84FF' };
export const MAX_ANNOTATION_COUNT = 20;

const MAX_POINT_COUNT = 80;
const STROKE_WIDTH_PER_LONG_EDGE = 0.009;
const ARROW_HEAD_LENGTH_PER_STROKE_WIDTH = 5;
const ARROW_HEAD_ANGLE = Math.PI / 6;

const formatPoint = ({ x, y }) => `${Math.round(x)} ${Math.round(y)}`;

function buildArrowPathData([tail, tip], strokeWidth) {
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = strokeWidth * ARROW_HEAD_LENGTH_PER_STROKE_WIDTH;
  const [left, right] = [ARROW_HEAD_ANGLE, -ARROW_HEAD_ANGLE].map(angle => ({
    x: tip.x + headLength * Math.cos(shaftAngle + angle),
    y: tip.y + headLength * Math.sin(shaftAngle + angle),
  }));
  return `${buildPolylinePathData([tail, tip])} ${buildPolylinePathData([left, tip, right])}`;
}

function buildEllipsePathData([corner, oppositeCorner]) {
  const centerY = (corner.y + oppositeCorner.y) / 2;
  const radii = formatPoint({
    x: Math.abs(oppositeCorner.x - corner.x) / 2,
    y: Math.abs(oppositeCorner.y - corner.y) / 2,
  });
  const start = formatPoint({ x: corner.x, y: centerY });
  const end = formatPoint({ x: oppositeCorner.x, y: centerY });
  return `M${start} A${radii} 0 0 0 ${end} A${radii} 0 0 0 ${start} Z`;
}

function buildPolylinePathData(points) {
  return `M${points.map(formatPoint).join(' L')}`;
}

/** Joins the midpoints of consecutive `points` with quadratic curves. */
function buildCurvePathData(points) {
  const curves = points.slice(1, -1).map((point, index) => {
    const next = points[index + 2];
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  const lastPoint = points[points.length - 1];
  return [`M${formatPoint(points[0])}`, ...curves, `L${formatPoint(lastPoint)}`].join(' ');
}

const PATH_BUILDERS_BY_SHAPE = {
  arrow: buildArrowPathData,
  circle: buildEllipsePathData,
  freehand: buildCurvePathData,
};

const coordinateSchema = z.int().min(0).max(100000);

export const annotationsSchema = z
  .array(
    z.strictObject({
      shape: z.enum(Object.keys(PATH_BUILDERS_BY_SHAPE)),
      color: z.enum(Object.keys(ANNOTATION_COLORS)),
      points: z
        .array(z.strictObject({ x: coordinateSchema, y: coordinateSchema }))
        .min(2)
        .max(MAX_POINT_COUNT),
    }),
  )
  .max(MAX_ANNOTATION_COUNT);

/**
 * Returns the annotation drawn by a drag through `dragPoints` (two or more, in pixels of the
 * upright photo). An arrow or a circle keeps the first and the last point.
 */
export function createAnnotation({ shape, color, dragPoints }) {
  const pointCount = shape === 'freehand' ? Math.min(dragPoints.length, MAX_POINT_COUNT) : 2;
  const step = (dragPoints.length - 1) / (pointCount - 1);
  const points = Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = dragPoints[Math.round(index * step)];
    return { x: Math.round(x), y: Math.round(y) };
  });
  return { shape, color, points };
}

/**
 * Returns one `{ pathData, stroke, strokeWidth }` per annotation of a photo, for an SVG with
 * `viewBox="0 0 width height"`. Draw them unfilled, with round caps and joins.
 */
export function getAnnotationPaths({ width, height, annotations = [] }) {
  const strokeWidth = Math.ceil(Math.max(width, height) * STROKE_WIDTH_PER_LONG_EDGE);
  return annotations.map(({ shape, color, points }) => ({
    pathData: PATH_BUILDERS_BY_SHAPE[shape](points, strokeWidth),
    stroke: ANNOTATION_COLORS[color],
    strokeWidth,
  }));
}
