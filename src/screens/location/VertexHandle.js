import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeStyles } from '../../theme/makeStyles';

const MIN_DRAG_DISTANCE = 4;

/** A draggable vertex. It covers the map, so tapping a vertex twice adds no second one. */
export function VertexHandle({ point, onPress, onDrag, onDrop, onRelease }) {
  const styles = useStyles();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(onDrag)
    .onEnd((event, isCompleted) => isCompleted && onDrop(event))
    .onFinalize(onRelease);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(() => onPress?.());

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        testID="area-vertex"
        collapsable={false}
        style={[styles.target, { left: point.x, top: point.y }]}
      >
        <View style={[styles.dot, onPress && styles.pressableDot]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderRadius: radii.round,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  pressableDot: {
    width: 26,
    height: 26,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
}));
