import { createAnnotation } from '@constata/core';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { AnnotatedPhoto } from '../../components/media/AnnotatedPhoto';
import { useTranslation } from '../../hooks/useTranslation';
import { fitSize } from './fitSize';

const MIN_DRAG_DISTANCE = 4;

/** Shows `photo` and calls `onDraw(annotation)` after each drag. `tool` is `{ shape, color }`. */
export function AnnotationCanvas({ uri, photo, tool, isDisabled, onDraw }) {
  const { t } = useTranslation('media');
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [preview, setPreview] = useState(null);
  const dragPointsRef = useRef([]);
  const canvasSize = fitSize(photo, viewSize);

  const convertToPhotoPoint = ({ x, y }) => ({
    x: clamp(x / canvasSize.width, 0, 1) * photo.width,
    y: clamp(y / canvasSize.height, 0, 1) * photo.height,
  });

  function extendDrag(event) {
    dragPointsRef.current.push(convertToPhotoPoint(event));
    return createAnnotation({ ...tool, dragPoints: dragPointsRef.current });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(event => {
      dragPointsRef.current = [convertToPhotoPoint(event)];
    })
    .onUpdate(event => setPreview(extendDrag(event)))
    .onEnd((event, isCompleted) => isCompleted && onDraw(extendDrag(event)))
    .onFinalize(() => setPreview(null));

  const annotations = [...(photo.annotations ?? []), preview].filter(Boolean);
  return (
    <View style={styles.viewport} onLayout={event => setViewSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={drag}>
        <View style={canvasSize}>
          <AnnotatedPhoto
            uri={uri}
            photo={{ ...photo, annotations }}
            label={t('annotation.canvas')}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
