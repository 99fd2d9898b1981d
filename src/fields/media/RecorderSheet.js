import { formatDuration, WAVEFORM_BAR_COUNT } from '@constata/core';
import { View } from 'react-native';
import { Button, Sheet, Text } from '../../components';
import { Waveform } from '../../components/media/Waveform';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';
import { getLimitParams } from './getLimitParams';

/** Shows a running recording. Every way of closing it but Discard calls `onSave`. */
export function RecorderSheet({ progress, onSave, onDiscard, ...sheetProps }) {
  const styles = useStyles();
  const { t } = useTranslation('media');
  const { durationMs = 0, recentLevels = [] } = progress;
  const levels = [...Array(WAVEFORM_BAR_COUNT - recentLevels.length).fill(0), ...recentLevels];

  return (
    <Sheet
      title={t('recorder.title')}
      onClose={onSave}
      footer={
        <>
          <Button icon="stop" label={t('recorder.save')} onPress={onSave} />
          <Button variant="dangerText" label={t('recorder.discard')} onPress={onDiscard} />
        </>
      }
      {...sheetProps}
    >
      <View style={styles.meter}>
        <View style={styles.timer}>
          <View style={styles.recordingDot} />
          <Text role="timer" variant="title" isTabular>
            {formatDuration(durationMs)}
          </Text>
        </View>
        <Waveform levels={levels} height={72} />
      </View>
      <Text variant="secondary" isCentered>
        {t('recorder.limit', getLimitParams('voice'))}
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  meter: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inputBackground,
  },
  timer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  recordingDot: { width: 12, height: 12, borderRadius: radii.round, backgroundColor: colors.error },
}));
