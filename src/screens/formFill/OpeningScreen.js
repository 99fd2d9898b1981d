import { useEffect, useState } from 'react';
import { EmptyState, Header, Screen, SkeletonCards } from '../../components';
import { getDraftTitle } from '../../components/drafts/getDraftTitle';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';

// A cached draft opens sooner than this, and a skeleton would only flash.
const SKELETON_DELAY_MS = 200;

/** Stands in for a draft's screen while the draft loads, or after that failed with `error`. */
export function OpeningScreen({ draftId, error, onRetry }) {
  const { t, i18n } = useTranslation('formFill');
  const draft = useServices().drafts.getDraft(draftId);
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      header={<Header title={draft && getDraftTitle(draft, i18n.language)} />}
      isScrollable={Boolean(error) || isSlow}
    >
      {error && (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('openFailure.title')}
          hint={t(error.isTransient ? 'openFailure.offlineHint' : 'openFailure.hint')}
          action={{ label: t('common:retry'), onPress: onRetry }}
        />
      )}
      {!error && isSlow && <SkeletonCards />}
    </Screen>
  );
}
