import { localizeText } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useDeliveryStatus } from '../../hooks/useDeliveryStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDay, formatTime, isToday } from '../../i18n/timeFormats';
import { selectIsSessionOpen } from '../../store/liveSessionsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { Badge, Card, IconButton, ProgressBar, Text, Touchable } from '..';
import { getDraftTitle } from './getDraftTitle';

const BADGES = {
  sending: { tone: 'primary', icon: 'cloud-upload-outline', labelKey: 'delivery.sending' },
  offline: { tone: 'warning', icon: 'time-outline', labelKey: 'delivery.notSent' },
  retrying: { tone: 'warning', icon: 'time-outline', labelKey: 'delivery.notSent' },
  storageFull: { tone: 'warning', icon: 'warning-outline', labelKey: 'delivery.notSent' },
  refused: { tone: 'error', icon: 'alert-circle-outline', labelKey: 'delivery.notSent' },
};

/** Opens `draft`, and shows its progress or, once submitted, why it is still on the phone. */
export function DraftCard({ draft, onOpenMenu }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('formList');
  const navigation = useNavigation();
  const { status, message, uploadPercent } = useDeliveryStatus(draft);
  const isLive = useSelector(state => selectIsSessionOpen(state, draft.id));

  const badge = BADGES[status];
  const editedText = isToday(draft.updatedAt)
    ? t('draft.editedAt', { time: formatTime(draft.updatedAt) })
    : t('draft.editedOn', { date: formatDay(draft.updatedAt) });
  const details = [draft.title && localizeText(draft.formTitle, i18n.language), editedText];

  return (
    <Card isPadded={false}>
      <Touchable
        style={styles.body}
        onPress={() => navigation.navigate('FormFill', { draftId: draft.id })}
        onLongPress={() => onOpenMenu(draft.id)}
      >
        <View style={styles.titles}>
          <Text variant="label" numberOfLines={2}>
            {getDraftTitle(draft, i18n.language)}
          </Text>
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        </View>
        {badge ? (
          <View style={styles.delivery}>
            <Badge tone={badge.tone} icon={badge.icon} label={t(badge.labelKey)} />
            <Text variant="caption" style={styles.message}>
              {message}
            </Text>
          </View>
        ) : (
          <View style={styles.progress}>
            {isLive && <Badge tone="success" icon="radio-outline" label={t('draft.live')} />}
            <ProgressBar percent={draft.progress} style={styles.progressBar} />
            <Text variant="secondary" weight="semiBold" color="primary" isTabular>
              {t('draft.percent', { percent: draft.progress })}
            </Text>
          </View>
        )}
        {uploadPercent !== undefined && <ProgressBar percent={uploadPercent} label={message} />}
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        label={t('draft.options')}
        style={styles.menuButton}
        onPress={() => onOpenMenu(draft.id)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  body: { gap: spacing.sm, padding: 14 },
  titles: { gap: 1, paddingRight: spacing.xxl },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
  delivery: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
