import { useSelector } from 'react-redux';
import { selectDraft } from '../store/draftsSlice';
import { useDraftEditor } from './useDraftEditor';

/** Returns one property of the open draft's summary; undefined once the draft is deleted. */
export function useDraftProperty(propertyName) {
  const { draftId } = useDraftEditor();
  return useSelector(state => selectDraft(state, draftId)?.[propertyName]);
}

/** A draft is read-only while it is queued, and after it was sent or deleted. */
export function useIsDraftReadOnly() {
  return !['editing', 'refused'].includes(useDraftProperty('status'));
}

/** In a live session, only the host submits. */
export function useCanSubmitDraft() {
  const isReadOnly = useIsDraftReadOnly();
  return useDraftProperty('mode') !== 'shared' && !isReadOnly;
}
