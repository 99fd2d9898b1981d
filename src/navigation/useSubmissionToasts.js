import { useEffect } from 'react';
import { showToast } from '../components';
import { getDraftTitle } from '../components/drafts/getDraftTitle';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';

/** Reports the outcome of a submission whose confirmation screen the user has left. */
export function useSubmissionToasts(navigationRef) {
  const { t, i18n } = useTranslation('formList');
  const { submissions } = useServices();

  useEffect(() => {
    function reportOutcome(draft, tone, messageKey) {
      const route = navigationRef.getCurrentRoute();
      if (route?.params?.draftId !== draft.id) {
        showToast({ tone, message: t(messageKey, { title: getDraftTitle(draft, i18n.language) }) });
      }
    }

    const unsubscribers = [
      submissions.onSubmitted(({ draft }) => reportOutcome(draft, 'success', 'delivery.sentToast')),
      submissions.onRefused(({ draft }) => reportOutcome(draft, 'error', 'delivery.refusedToast')),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [i18n, navigationRef, submissions, t]);
}
