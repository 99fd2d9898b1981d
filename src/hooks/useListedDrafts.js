import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectMemberPrincipal } from '../store/accountSlice';
import { selectDrafts } from '../store/draftsSlice';

/** Returns the user's drafts. A covered screen keeps its last result, so autosaves do not render it. */
export function useListedDrafts() {
  const isFocused = useIsFocused();
  return useSelector(
    state => selectDrafts(state, selectMemberPrincipal(state)),
    (previousDrafts, drafts) => previousDrafts === drafts || !isFocused,
  );
}
