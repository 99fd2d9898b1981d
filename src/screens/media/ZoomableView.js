import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitSize } from './fitSize';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const ZOOM_TIMING = { duration: 200 };

/** Returns `zoom` scaled by `factor` around `focus`, a point of the view. */
function scaleAroundPoint(zoom, factor, focus, viewSize) {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: zoom.x * ratio + (focus.x - viewSize.width / 2) * (1 - ratio),
    y: zoom.y * ratio + (focus.y - viewSize.height / 2) * (1 - ratio),
  };
}

function clampToEdges({ scale, x, y }, fittedSize, viewSize) {
  'worklet';
  const maxX = Math.max(0, fittedSize.width * scale - viewSize.width) / 2;
  const maxY = Math.max(0, fittedSize.height * scale - viewSize.height) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/**
 * Zooms its children, centred content with the proportions of `contentSize`, by pinch or double
 * tap. Unzoomed, a horizontal swipe calls `onSwipe` with 1 (forwards) or -1.
 */
export function ZoomableView({ contentSize, onSwipe, children }) {
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const fittedSize = fitSize(contentSize, viewSize);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  const isSwiping = useSharedValue(false);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scaled = scaleAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewSize);
    zoom.set(clampToEdges(scaled, fittedSize, viewSize));
    isSwiping.set(false);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(event => isSwiping.set(zoom.get().scale === 1 && event.numberOfPointers === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampToEdges({ scale, x: x + changeX, y: y + changeY }, fittedSize, viewSize));
    })
    .onEnd(({ translationX }) => {
      if (isSwiping.get() && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(event => {
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      const scaled = scaleAroundPoint(zoom.get(), factor, event, viewSize);
      zoom.set(withTiming(clampToEdges(scaled, fittedSize, viewSize), ZOOM_TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  }, [zoom]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport} onLayout={event => setViewSize(event.nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
