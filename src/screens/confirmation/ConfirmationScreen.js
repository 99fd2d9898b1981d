import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Header, ProgressBar, Screen, Text } from '../../components';
import { SubmissionReportButton } from '../../components/reports/SubmissionReportButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeliveryStatus } from '../../hooks/useDeliveryStatus';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDay, formatTime } from '../../i18n/timeFormats';
import { selectDraft } from '../../store/draftsSlice';
import { selectSubmission } from '../../store/submissionsSlice';
import { makeStyles } from '../../theme/makeStyles';
import { useStorageErrorHandler } from '../formFill/useStorageErrorHandler';
import { StatusMark } from './StatusMark';
import { SubmissionSummary } from './SubmissionSummary';

const APPEARANCES = {
  sending: { tone: 'primary', titleKey: 'confirmation.sending' },
  sent: { tone: 'success', icon: 'checkmark', titleKey: 'confirmation.sent' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline', titleKey: 'confirmation.queued' },
  retrying: { tone: 'warning', icon: 'time-outline', titleKey: 'confirmation.queued' },
  storageFull: { tone: 'warning', icon: 'warning-outline', titleKey: 'confirmation.queued' },
  refused: { tone: 'error', icon: 'alert', titleKey: 'delivery.notSent' },
  editing: { tone: 'warning', icon: 'create-outline', titleKey: 'delivery.notSent' },
};

/** Follows one submission from the queue to the instance's answer. */
export function ConfirmationScreen({ navigation, route }) {
  const { draftId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('formList');
  const { submissions } = useServices();
  const handleStorageError = useStorageErrorHandler();
  const submission = useSelector(state => selectSubmission(state, draftId));
  const draft = useSelector(state => selectDraft(state, draftId)) ?? submission.draft;
  const { status, message, uploadPercent } = useDeliveryStatus(draft);

  const { tone, icon, titleKey } = APPEARANCES[status];
  const needsAttention = status === 'refused' || status === 'editing';
  const hasConflict = draft.failureCode === 'responseConflict';
  const goHome = () => navigation.popToTop();
  useAnnouncement(t(titleKey));

  function getExplanation() {
    if (status === 'sent') {
      const { submittedAt } = submission.reply;
      return t('confirmation.sentHint', {
        date: formatDay(submittedAt),
        time: formatTime(submittedAt),
      });
    }
    return status === 'sending' || status === 'refused' ? message : t(`confirmation.${status}Hint`);
  }

  const footer = (
    <>
      {status === 'sent' && (
        <SubmissionReportButton draft={draft} responseId={submission.reply.id} />
      )}
      {['retrying', 'storageFull'].includes(status) && (
        <Button variant="outline" label={t('delivery.sendNow')} onPress={submissions.retryNow} />
      )}
      {hasConflict && (
        <Button
          label={t('delivery.sendAsNew')}
          onPress={() => submissions.submitDraft(draftId).catch(handleStorageError)}
        />
      )}
      {needsAttention && (
        <Button
          variant={hasConflict ? 'outline' : 'primary'}
          label={t('draft.open')}
          onPress={() => navigation.replace('FormFill', { draftId })}
        />
      )}
      {!hasConflict && (
        <Button
          variant={needsAttention ? 'outline' : 'primary'}
          label={t('common:done')}
          onPress={goHome}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header variant="close" title={t('confirmation.title')} onBack={goHome} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.outcome}>
        <StatusMark key={tone} tone={tone} icon={icon} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="title" isCentered maxFontSizeMultiplier={1.4}>
            {t(titleKey)}
          </Text>
          <Text color="secondaryText" isCentered>
            {getExplanation()}
          </Text>
        </View>
        {uploadPercent !== undefined && (
          <ProgressBar percent={uploadPercent} label={message} style={styles.progress} />
        )}
      </View>
      <SubmissionSummary draft={draft} />
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { justifyContent: 'center', gap: spacing.xxl },
  outcome: { alignItems: 'center', gap: spacing.lg },
  texts: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.sm },
  progress: { width: '70%' },
}));
