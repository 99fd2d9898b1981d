import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInRight, SlideOutRight } from 'react-native-reanimated';
import { tokens } from '../theme/tokens';
import { DeferredMount } from './DeferredMount';

const ENTERING_ANIMATION = SlideInRight.duration(tokens.durationsMs.long);
const EXITING_ANIMATION = SlideOutRight.duration(tokens.durationsMs.short);
const MIN_SWIPE_DISTANCE = 40;

/**
 * Covers its screen like a pushed one, without the cost of mounting a route. Each way back calls
 * `onClose` instead of leaving the screen: the header's button, Android's button and the edge swipe.
 */
export function Overlay({ label, onClose, children }) {
  const navigation = useNavigation();

  useEffect(() => {
    return navigation.addListener('beforeRemove', event => {
      if (event.data.action.type === 'GO_BACK') {
        event.preventDefault();
        onClose();
      }
    });
  }, [navigation, onClose]);

  // The outer view blocks touches on the screen while the panel slides in.
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION} style={styles.panel}>
        {children}
        {Platform.OS !== 'android' && (
          <DeferredMount>
            <BackSwipeEdge onSwipe={onClose} />
          </DeferredMount>
        )}
      </Animated.View>
    </View>
  );
}

/** Replaces the stack's gesture, which would drag the covered screen away. Android has its own. */
function BackSwipeEdge({ onSwipe }) {
  const navigation = useNavigation();
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  const swipe = Gesture.Pan().runOnJS(true).activeOffsetX(MIN_SWIPE_DISTANCE).onStart(onSwipe);
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.edge} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  // Within the page gutter, and below the header's back button.
  edge: { position: 'absolute', left: 0, top: '20%', bottom: 0, width: tokens.spacing.lg },
});
