import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { joinNames } from '../../i18n/joinNames';

/** Returns a function that says whose entries could be lost if the session ended now, or null. */
export function useEndWarning(draftId) {
  const { t, i18n } = useTranslation('live', { keyPrefix: 'endWarning' });
  const { liveSessions } = useServices();

  function describeParticipants(key, participants) {
    const names = participants.map(participant => participant.displayName);
    return names.length > 0 && t(key, { count: names.length, names: joinNames(names, i18n.t) });
  }

  return async function getEndWarning() {
    const others = await liveSessions.pingParticipants(draftId);
    const filterByStatus = (...statuses) =>
      others.filter(({ status }) => statuses.includes(status));
    const causes = [
      filterByStatus('unknown').length > 0 && t('offline'),
      describeParticipants('disconnected', filterByStatus('disconnected', 'connecting')),
      describeParticipants('sending', filterByStatus('sending')),
    ].filter(Boolean);
    return causes.length > 0 ? [...causes, t('consequence')].join(' ') : null;
  };
}
