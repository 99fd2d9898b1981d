import { formatSessionCode } from '@constata/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLiveSession } from '../../store/liveSessionsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { SINGLE_LINE_PROPS } from '../HeaderAction';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ConflictButton } from './ConflictButton';
import { ParticipantAvatar } from './ParticipantAvatar';

const MAX_AVATAR_COUNT = 3;

/** The session's status. It has one height in every state, so the form below it never shifts. */
export function LiveBar({ draftId }) {
  const styles = useStyles();
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const session = useSelector(state => selectLiveSession(state, draftId)?.session);
  const status = useSelector(state => selectLiveSession(state, draftId)?.connectionStatus);
  const isReconnecting = status === 'reconnecting';
  useAnnouncement(isReconnecting ? t('bar.reconnecting') : null);
  if (!session) {
    return null;
  }
  const hiddenCount = session.participants.length - MAX_AVATAR_COUNT;

  return (
    <View style={[styles.bar, isReconnecting && styles.reconnecting]}>
      <Touchable
        testID="live-bar"
        accessibilityHint={t('bar.hint')}
        style={styles.summary}
        onPress={() => navigation.navigate('SessionHost', { draftId })}
      >
        {isReconnecting ? (
          <Icon name="cloud-offline-outline" size={18} color="warning" />
        ) : (
          <Icon name="ellipse" size={11} color={status === 'connected' ? 'success' : 'neutral'} />
        )}
        <Text
          aria-live="polite"
          variant="secondary"
          weight="bold"
          color={isReconnecting ? 'warning' : 'text'}
          style={styles.text}
          {...SINGLE_LINE_PROPS}
        >
          {t(`bar.${status}`)}
        </Text>
        {status === 'connected' && (
          <Text
            variant="secondary"
            color="text"
            isTabular
            style={styles.text}
            {...SINGLE_LINE_PROPS}
          >
            {formatSessionCode(session.code)}
          </Text>
        )}
        <View style={styles.avatars}>
          {session.participants.slice(0, MAX_AVATAR_COUNT).map(participant => (
            <ParticipantAvatar key={participant.id} participant={participant} size={26} />
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption" weight="semiBold" color="text" {...SINGLE_LINE_PROPS}>
              {t('bar.more', { count: hiddenCount })}
            </Text>
          )}
        </View>
      </Touchable>
      <ConflictButton draftId={draftId} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.primaryTint,
  },
  reconnecting: { backgroundColor: colors.warningTint },
  summary: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
  avatars: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
