import { buildWaveform, formatDuration } from '@constata/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTranslation } from '../../hooks/useTranslation';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { makeStyles } from '../../theme/makeStyles';
import { IconButton } from '../IconButton';
import { InlineMessage } from '../InlineMessage';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { Waveform } from './Waveform';

const WIDTH_PER_BAR = 5.5;
const SEEK_STEPS_MS = { increment: 5000, decrement: -5000 };
const SEEK_ACTIONS = Object.keys(SEEK_STEPS_MS).map(name => ({ name }));

/** Plays a voice note. `number` is its 1-based position in the field. */
export function VoicePlayer({ scope, attachment, number, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const { status, positionMs, startPlayback, pausePlayback, seekPlayback } = useVoicePlayback(
    scope,
    attachment,
  );
  const [trackWidth, setTrackWidth] = useState(1);
  const { durationMs, waveform } = attachment;
  const isPlaying = status === 'playing';

  const seekToPointer = ({ x }) => seekPlayback((x / trackWidth) * durationMs);
  const seekGesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(seekToPointer),
    Gesture.Tap().runOnJS(true).onEnd(seekToPointer),
  );

  return (
    <View style={styles.container}>
      <View style={styles.player}>
        {status === 'loading' ? (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        ) : (
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            size={20}
            label={t(isPlaying ? 'voice.pause' : 'voice.play', { number })}
            onPress={isPlaying ? pausePlayback : startPlayback}
          />
        )}
        <GestureDetector gesture={seekGesture} touchAction="pan-y">
          <View
            accessible
            role="slider"
            aria-label={t('voice.name', { number })}
            aria-valuemin={0}
            aria-valuemax={Math.round(durationMs / 1000)}
            aria-valuenow={Math.round(positionMs / 1000)}
            aria-valuetext={formatDuration(positionMs)}
            accessibilityActions={SEEK_ACTIONS}
            onAccessibilityAction={event =>
              seekPlayback(positionMs + SEEK_STEPS_MS[event.nativeEvent.actionName])
            }
            onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
            style={styles.track}
          >
            <Waveform
              levels={buildWaveform(waveform, Math.ceil(trackWidth / WIDTH_PER_BAR))}
              height={30}
              activeFraction={positionMs / (durationMs || 1)}
            />
          </View>
        </GestureDetector>
        <Text variant="secondary" isTabular maxFontSizeMultiplier={1.4} style={styles.time}>
          {formatDuration(positionMs || durationMs)}
        </Text>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            size={20}
            label={t('voice.remove', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      {status === 'failed' && <InlineMessage message={t('errors.playbackFailed')} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  container: { gap: 6 },
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: colors.inputBackground,
  },
  spinner: { width: sizes.touchTarget },
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center', marginLeft: spacing.sm },
  time: { marginLeft: spacing.sm, marginRight: spacing.xs },
}));
