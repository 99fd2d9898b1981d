import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, EmptyState, Header, Screen } from '../../components';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useDraftProperty } from '../../hooks/useDraftProperty';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useTranslation } from '../../hooks/useTranslation';
import { selectLiveSession } from '../../store/liveSessionsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { InvitationCard } from './InvitationCard';
import { ParticipantList } from './ParticipantList';
import { SessionStart } from './SessionStart';
import { useSessionActions } from './useSessionActions';

/** Shows the draft's session to any of its participants. Opened without one, it starts one. */
export function SessionHostScreen({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation('live');
  const localizeText = useLocalizeText();
  const { draftId, form, principal } = useDraftEditor();
  const title = useDraftProperty('title') || localizeText(form.title);
  const liveSession = useSelector(state => selectLiveSession(state, draftId));
  const { isEnding, endSession, leaveSession, removeParticipant } = useSessionActions(draftId);
  const [hasStarted, setHasStarted] = useState(false);
  if (liveSession && !hasStarted) {
    setHasStarted(true);
  }

  const closeScreen = () => navigation.goBack();
  const header = (
    <>
      <Header title={t('title')} subtitle={title} />
      {liveSession?.connectionStatus === 'reconnecting' && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('bar.reconnecting')}
          message={t('reconnectingHint')}
        />
      )}
    </>
  );

  if (!liveSession) {
    return (
      <Screen header={header}>
        {hasStarted ? (
          <EmptyState
            icon="flag-outline"
            title={t('ended.ended.title')}
            hint={t('end.message')}
            action={{ label: t('backToForm'), onPress: closeScreen }}
          />
        ) : (
          <SessionStart draftId={draftId} />
        )}
      </Screen>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        label={t(liveSession.isHost ? 'end.action' : 'leave.action')}
        variant="dangerOutline"
        isLoading={isEnding}
        style={styles.button}
        onPress={liveSession.isHost ? endSession : leaveSession}
      />
      <Button label={t('backToForm')} style={styles.button} onPress={closeScreen} />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <InvitationCard session={liveSession.session} instanceHost={principal.instanceHost} />
      <ParticipantList liveSession={liveSession} onRemove={removeParticipant} />
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
}));
