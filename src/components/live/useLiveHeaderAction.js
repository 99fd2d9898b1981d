import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDraft } from '../../store/draftsSlice';
import { selectIsSessionOpen } from '../../store/liveSessionsSlice';

function selectCanStartSession(state, draftId) {
  const draft = selectDraft(state, draftId);
  return draft?.mode === 'member' && draft.status !== 'queued';
}

/** Returns the header action that starts or shows the draft's session, or null if it can have none. */
export function useLiveHeaderAction(draftId) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const isOpen = useSelector(state => selectIsSessionOpen(state, draftId));
  const canStart = useSelector(state => selectCanStartSession(state, draftId));
  if (!isOpen && !canStart) {
    return null;
  }
  return {
    icon: isOpen ? 'people' : 'people-outline',
    label: t(isOpen ? 'title' : 'start'),
    onPress: () => navigation.navigate('SessionHost', { draftId }),
  };
}
