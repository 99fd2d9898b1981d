import { fitStrokes } from '@constata/core';
import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { captureRef } from 'react-native-view-shot';
import { Text } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { lightColors } from '../../theme/palettes';
import { Ink } from './Ink';

const IMAGE_SIZE = { width: 450, height: 180 };
const MAX_IMAGE_SCALE = 2;

/** Calls `onStroke(stroke)` after each stroke. `ref.captureImage()` resolves to the PNG capture. */
export function SignaturePad({ ref, strokes, onStroke }) {
  const styles = useStyles();
  const { t } = useTranslation('review');
  const imageRef = useRef(null);
  const pointsRef = useRef([]);
  const [currentStroke, setCurrentStroke] = useState(null);
  const [viewport, setViewport] = useState(null);

  useImperativeHandle(ref, () => ({
    captureImage: async () => ({
      uri: await captureRef(imageRef, { format: 'png', result: 'tmpfile' }),
      mime: 'image/png',
      width: PixelRatio.getPixelSizeForLayoutSize(IMAGE_SIZE.width),
      height: PixelRatio.getPixelSizeForLayoutSize(IMAGE_SIZE.height),
    }),
  }));

  // After a rotation the strokes keep their coordinates, and the view box moves to show them all.
  function handleLayout({ nativeEvent: { layout: size } }) {
    if (size.height > 0) {
      setViewport({ size, viewBox: fitStrokes(strokes, size, 1) });
    }
  }

  function extendStroke(touch) {
    const { x, y, scale } = viewport.viewBox;
    pointsRef.current = [...pointsRef.current, { x: x + touch.x / scale, y: y + touch.y / scale }];
    setCurrentStroke(pointsRef.current);
  }

  function finishStroke() {
    if (pointsRef.current.length > 0) {
      onStroke(pointsRef.current);
    }
    pointsRef.current = [];
    setCurrentStroke(null);
  }

  const drawing = Gesture.Pan()
    .withTestId('signature-gesture')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extendStroke)
    .onUpdate(extendStroke)
    .onFinalize(finishStroke);

  const shownStrokes = currentStroke ? [...strokes, currentStroke] : strokes;
  return (
    <View style={styles.frame}>
      {/* The saved image: the strokes alone, cropped. The pad covers it. */}
      <View ref={imageRef} collapsable={false} style={styles.image}>
        <Ink
          strokes={strokes}
          size={IMAGE_SIZE}
          viewBox={fitStrokes(strokes, IMAGE_SIZE, MAX_IMAGE_SCALE)}
        />
      </View>
      <GestureDetector gesture={drawing}>
        <View
          accessible
          role="img"
          aria-label={t('pad.label')}
          collapsable={false}
          style={styles.pad}
          onLayout={handleLayout}
        >
          <View style={styles.baseline}>
            <Text variant="caption" style={styles.hint} maxFontSizeMultiplier={1.3}>
              {shownStrokes.length === 0 && t('pad.hint')}
            </Text>
          </View>
          <View style={styles.ink}>{viewport && <Ink strokes={shownStrokes} {...viewport} />}</View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  image: { ...IMAGE_SIZE, position: 'absolute', backgroundColor: colors.white },
  pad: { flex: 1, backgroundColor: colors.white },
  ink: { position: 'absolute', pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    top: '68%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: lightColors.strongBorder,
    pointerEvents: 'none',
  },
  hint: { color: lightColors.secondaryText },
}));
