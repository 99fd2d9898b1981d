import { useEffect, useState } from 'react';
import { EmptyState } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { InvitationSkeleton } from './InvitationCard';

const FAILURES_BY_ERROR_CODE = {
  networkFailure: { key: 'offline', icon: 'cloud-offline-outline', tone: 'neutral' },
  formWithdrawn: { key: 'unavailable', icon: 'lock-closed-outline', tone: 'neutral' },
  formNotVisible: { key: 'unavailable', icon: 'lock-closed-outline', tone: 'neutral' },
};
const UNKNOWN_FAILURE = { key: 'unknown', icon: 'alert-circle-outline', tone: 'error' };

/** Starts the session of `draftId` when it mounts, and shows the progress or the failure. */
export function SessionStart({ draftId }) {
  const { t } = useTranslation('live');
  const { liveSessions } = useServices();
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (!failure) {
      liveSessions
        .startSession(draftId)
        .catch(error => setFailure(FAILURES_BY_ERROR_CODE[error.code] ?? UNKNOWN_FAILURE));
    }
  }, [liveSessions, draftId, failure]);

  if (!failure) {
    return <InvitationSkeleton />;
  }
  return (
    <EmptyState
      icon={failure.icon}
      tone={failure.tone}
      title={t(`startFailures.${failure.key}.title`)}
      hint={t(`startFailures.${failure.key}.hint`)}
      action={{ label: t('common:retry'), onPress: () => setFailure(null) }}
    />
  );
}
