import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { listParticipantStates } from '../../controllers/live/participantStates';
import { selectLiveSession } from '../../store/liveSessionsSlice';

/** Returns a function that says whose entries could be lost if the session ended now, or null. */
export function useEndWarning(draftId) {
  const { t } = useTranslation('live', { keyPrefix: 'endWarning' });
  const store = useStore();

  function describeParticipants(key, participants) {
    const names = participants.map(participant => participant.displayName);
    return names.length > 0 && t(key, { count: names.length, names: names.join(', ') });
  }

  return function getEndWarning() {
    const liveSession = selectLiveSession(store.getState(), draftId);
    const others = liveSession
      ? listParticipantStates(liveSession).filter(({ isSelf }) => !isSelf)
      : [];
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
