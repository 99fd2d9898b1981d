import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState, Header, OfflineBanner, Screen, SkeletonCards } from '../../components';
import { getDraftTitle } from '../../components/drafts/getDraftTitle';
import { ReportButton } from '../../components/reports/ReportButton';
import { ReviewList } from '../../components/review/ReviewList';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime } from '../../i18n/timeFormats';
import { selectMemberPrincipal } from '../../store/accountSlice';
import { selectIsOnline } from '../../store/connectivitySlice';
import { CenteredContent } from './CenteredContent';
import { LoadFailure } from './LoadFailure';

/** Loads the response, and after a failure again when the connection changes. */
function useSentResponse(principal, responseId) {
  const { sentResponses } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [{ response, error }, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    if (!response) {
      sentResponses.getResponse(principal, responseId).then(
        loadedResponse => isCurrent && setOutcome({ response: loadedResponse }),
        loadError => isCurrent && setOutcome({ error: loadError }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [isOnline, principal, response, responseId, retryCount, sentResponses]);

  function retryLoading() {
    setOutcome({});
    setRetryCount(retryCount + 1);
  }

  return { response, error, retryLoading };
}

/** The read-only view of a submitted response. Route params: its `summary` from Sent. */
export function SentResponseScreen({ route }) {
  const { summary } = route.params;
  const { t, i18n } = useTranslation('sent');
  const principal = useSelector(selectMemberPrincipal);
  const { response, error, retryLoading } = useSentResponse(principal, summary.id);

  const header = (
    <>
      <Header
        title={getDraftTitle(summary, i18n.language)}
        subtitle={t('sentAt', { time: formatDateTime(summary.submittedAt) })}
      />
      <OfflineBanner message={t('report.offline')} />
    </>
  );

  if (error) {
    return (
      <Screen header={header}>
        <CenteredContent>
          {error.code === 'notFound' ? (
            <EmptyState
              icon="trash-outline"
              tone="neutral"
              title={t('deleted.title')}
              hint={t('deleted.hint')}
            />
          ) : (
            <LoadFailure onRetry={retryLoading} />
          )}
        </CenteredContent>
      </Screen>
    );
  }
  if (!response) {
    return (
      <Screen header={header}>
        <SkeletonCards />
      </Screen>
    );
  }

  const { form, values, listsById } = response;
  const footer = (
    <ReportButton
      source={{ principal, responseId: summary.id }}
      formTitle={form.title}
      title={summary.title}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer} hasFooterEdge>
      <ReviewList form={form} values={values} listsById={listsById} scope={{ principal }} />
    </Screen>
  );
}
