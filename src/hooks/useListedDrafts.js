import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { selectMemberPrincipal } from '../store/accountSlice';
import { selectDrafts } from '../store/draftsSlice';

const selectListedDrafts = state => selectDrafts(state, selectMemberPrincipal(state));

/**
 * Returns the user's drafts. A covered screen keeps its last result, so that it renders neither
 * while the next screen opens nor on an autosave.
 */
export function useListedDrafts() {
  const store = useStore();
  const [drafts, setDrafts] = useState(() => selectListedDrafts(store.getState()));

  useFocusEffect(
    useCallback(() => {
      function updateDrafts() {
        const nextDrafts = selectListedDrafts(store.getState());
        if (!shallowEqual(drafts, nextDrafts)) {
          setDrafts(nextDrafts);
        }
      }
      updateDrafts();
      return store.subscribe(updateDrafts);
    }, [store, drafts]),
  );

  return drafts;
}
