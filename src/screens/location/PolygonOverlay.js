import {
  convertCoordinateToPoint,
  convertPointToCoordinate,
  findCrossingEdgeIndexes,
  listEdges,
} from '@constata/core';
import { useTheme } from '@rneui/themed';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { VertexHandle } from './VertexHandle';

/** Draws the polygon over the map. The edge that closing would add is dashed; crossing edges are red. */
export function PolygonOverlay({ polygon, position, region, size }) {
  const { colors } = useTheme().theme;
  const [drag, setDrag] = useState(null);
  const vertices = useMemo(
    () => polygon.vertices.map((vertex, index) => (index === drag?.index ? drag.vertex : vertex)),
    [polygon.vertices, drag],
  );
  const crossingIndexes = useMemo(() => findCrossingEdgeIndexes(vertices), [vertices]);

  const projectVertex = vertex => convertCoordinateToPoint(vertex, region, size);
  const points = vertices.map(projectVertex);
  const positionPoint = position && projectVertex(position);

  function translateVertex(index, { translationX, translationY }) {
    const { x, y } = projectVertex(polygon.vertices[index]);
    return convertPointToCoordinate({ x: x + translationX, y: y + translationY }, region, size);
  }

  return (
    <>
      <View style={styles.drawing}>
        <Svg width={size.width} height={size.height} aria-hidden>
          {positionPoint && (
            <Circle
              cx={positionPoint.x}
              cy={positionPoint.y}
              r={6}
              fill={colors.primary}
              stroke={colors.primary}
              strokeOpacity={0.25}
              strokeWidth={12}
            />
          )}
          {points.length > 1 && (
            <Polygon
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill={crossingIndexes.length > 0 ? colors.error : colors.primary}
              fillOpacity={0.2}
              stroke={colors.card}
              strokeWidth={6}
              strokeLinejoin="round"
            />
          )}
          {listEdges(points).map(([start, end], index) => (
            <Line
              key={index}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={crossingIndexes.includes(index) ? colors.error : colors.primary}
              strokeWidth={3}
              strokeDasharray={!polygon.isClosed && index === points.length - 1 ? '4 6' : undefined}
            />
          ))}
        </Svg>
      </View>
      {points.map((point, index) => (
        <VertexHandle
          key={index}
          point={point}
          onPress={
            index === 0 && !polygon.isClosed && points.length > 2 ? polygon.closePolygon : undefined
          }
          onDrag={event => setDrag({ index, vertex: translateVertex(index, event) })}
          onDrop={event => polygon.moveVertex(index, translateVertex(index, event))}
          onRelease={() => setDrag(null)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
