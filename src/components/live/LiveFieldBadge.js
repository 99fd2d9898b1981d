import { isPathWithin } from '@constata/core';
import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { selectIsSessionOpen, selectLiveSession } from '../../store/liveSessionsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ParticipantAvatar } from './ParticipantAvatar';

const AVATAR_SIZE = 26;

function findLastEditor({ session, lastEditorIdsByPath }, fieldPath) {
  const everyone = [...session.participants, ...session.formerParticipants];
  return everyone.find(({ id }) => id === lastEditorIdsByPath[fieldPath]);
}

function listOthersInField({ session, principal, presenceById, connectionStatus }, fieldPath) {
  return session.participants.filter(({ id }) => {
    const focusedPath = connectionStatus === 'connected' && presenceById[id]?.fieldPath;
    return id !== principal.userId && focusedPath && isPathWithin(focusedPath, fieldPath);
  });
}

/** Shows the last editor of `fieldPath` and who is in it, without changing the card's size. */
export function LiveFieldBadge({ draftId, fieldPath }) {
  const isSessionOpen = useSelector(state => selectIsSessionOpen(state, draftId));
  return isSessionOpen && <FieldParticipants draftId={draftId} fieldPath={fieldPath} />;
}

function FieldParticipants({ draftId, fieldPath }) {
  const styles = useStyles();
  const { t } = useTranslation('live', { keyPrefix: 'field' });
  const { avatarColors } = useTheme().theme;
  const [lastEditor, ...others] = useSelector(state => {
    const liveSession = selectLiveSession(state, draftId);
    return liveSession
      ? [findLastEditor(liveSession, fieldPath), ...listOthersInField(liveSession, fieldPath)]
      : [];
  }, shallowEqual);
  const names = others.map(participant => participant.displayName).join(', ');
  const tagColor = { backgroundColor: avatarColors[others[0]?.joinIndex % avatarColors.length] };

  return (
    <View style={styles.slot}>
      {lastEditor && (
        <ParticipantAvatar
          participant={lastEditor}
          label={t('lastEditor', { name: lastEditor.displayName })}
          size={AVATAR_SIZE}
        />
      )}
      {others.length > 0 && (
        <View style={styles.tagAnchor}>
          <View
            accessible
            role="img"
            aria-label={t('inField', { count: others.length, names })}
            style={[styles.tag, tagColor]}
          >
            <Icon name="pencil" size={11} color="white" />
            <Text
              variant="caption"
              weight="semiBold"
              color="white"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.names}
            >
              {names}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  slot: { width: AVATAR_SIZE, alignSelf: 'stretch', justifyContent: 'center' },
  // Centres the tag on the card's top border.
  tagAnchor: {
    position: 'absolute',
    top: -24,
    right: 0,
    width: 220,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
  names: { flexShrink: 1 },
}));
