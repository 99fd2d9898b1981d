import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, EmptyState, Header, Screen } from '../../components';
import { EditSummary } from '../../components/live/EditSummary';
import { SessionReceiptCard } from '../../components/reports/SessionReceiptCard';
import { useLocalizeText } from '../../hooks/useLocalizeText';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

const REASON_ICONS = {
  ended: 'flag-outline',
  expired: 'time-outline',
  removed: 'person-remove-outline',
};

/** Tells a participant why their session is over. Route params: the end `notice`. */
export function SessionEndedScreen({ navigation, route }) {
  const { draftId, principal, sessionId, reason, formTitle, hostName, unsentEdits } =
    route.params.notice;
  const { t } = useTranslation('live');
  const localizeText = useLocalizeText();
  const { liveSessions } = useServices();

  useEffect(
    () => navigation.addListener('beforeRemove', () => liveSessions.dismissEndNotice(draftId)),
    [navigation, liveSessions, draftId],
  );

  return (
    <Screen
      header={<Header variant="close" title={t('title')} subtitle={localizeText(formTitle)} />}
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      contentStyle={styles.content}
    >
      <EmptyState
        icon={REASON_ICONS[reason]}
        title={t(`ended.${reason}.title`)}
        hint={`${t(`ended.${reason}.hint`, { name: hostName })} ${t('ended.dataRemoved')}`}
        style={styles.reason}
      />
      {unsentEdits.length === 0 ? (
        <Banner isInset tone="success" message={t('ended.allArrived')} />
      ) : (
        <Banner
          isInset
          tone="warning"
          title={t('ended.unsent', { count: unsentEdits.length })}
          message={t('ended.unsentHint', { name: hostName })}
        />
      )}
      {unsentEdits.map(description => (
        <EditSummary key={description.fieldPath} description={description} />
      ))}
      {reason !== 'removed' && <SessionReceiptCard principal={principal} sessionId={sessionId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  reason: { flexGrow: 0, paddingVertical: 8 },
});
