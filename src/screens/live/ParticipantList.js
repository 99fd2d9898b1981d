import { getSections, LIMITS, splitFieldPath } from '@constata/core';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider, Icon, IconButton, ListRow, SectionHeading, Text } from '../../components';
import { ParticipantAvatar } from '../../components/live/ParticipantAvatar';
import {
  listEarlierParticipants,
  listParticipantStates,
} from '../../controllers/live/participantStates';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { makeStyles } from '../../theme/makeStyles';

const STATUS_COLORS = {
  connected: 'success',
  sending: 'success',
  connecting: 'neutral',
  unknown: 'neutral',
  earlier: 'neutral',
  reconnecting: 'warning',
  disconnected: 'warning',
};

/** Returns the title of the section with `fieldPath`, or the field's label in a form without sections. */
function findLocation(form, fieldPath) {
  const isFocused = field => field.id === splitFieldPath(fieldPath)[0];
  const sections = getSections(form);
  return sections.length > 1
    ? sections.find(section => section.fields.some(isFocused))?.title
    : form.fields.find(isFocused)?.label;
}

export function ParticipantList({ liveSession, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('live', { keyPrefix: 'participants' });
  const participants = listParticipantStates(liveSession);
  const count = t('count', { count: participants.length, limit: LIMITS.sessionParticipantCount });

  return (
    <>
      <SectionHeading title={t('title')} badge={count} />
      <Card isPadded={false}>
        {[...participants, ...listEarlierParticipants(liveSession)].map((participant, index) => (
          <Fragment key={participant.id}>
            {index > 0 && <Divider style={styles.divider} />}
            <ParticipantRow
              participant={participant}
              canRemove={liveSession.isHost && !participant.isSelf}
              onRemove={() => onRemove(participant)}
            />
          </Fragment>
        ))}
      </Card>
      {participants.length === 1 && (
        <Text variant="secondary" isCentered>
          {t('empty')}
        </Text>
      )}
    </>
  );
}

function ParticipantRow({ participant, canRemove, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('live', { keyPrefix: 'participants' });
  const localizeText = useLocalizeText();
  const { form } = useDraftEditor();
  const { displayName, role, isSelf, status, fieldPath } = participant;
  const location = status === 'connected' && fieldPath && findLocation(form, fieldPath);
  const details = [
    t(`roles.${role}`),
    isSelf && t('self'),
    location ? t('location', { name: localizeText(location) }) : t(`statuses.${status}`),
  ];

  return (
    <ListRow
      title={displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <View aria-hidden>
          <ParticipantAvatar participant={participant} />
          <View style={styles.statusDot}>
            <Icon name="ellipse" size={13} color={STATUS_COLORS[status]} />
          </View>
        </View>
      }
      trailing={
        canRemove && (
          <IconButton
            icon="person-remove-outline"
            size={20}
            label={t('remove', { name: displayName })}
            style={styles.removeButton}
            onPress={onRemove}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  divider: { marginHorizontal: 14 },
  statusDot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  removeButton: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
}));
