import { useRef, useState } from 'react';
import { useDraftEditor } from './useDraftEditor';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

/** `findPosition` asks for the permission if necessary and resolves to the position, or to undefined. */
export function usePositionSearch() {
  const { location } = useServices();
  const editor = useDraftEditor();
  const { status: permissionStatus, requestPermission } = usePermission('location');
  const [search, setSearch] = useState({ isSearching: false });
  const abortControllerRef = useRef(null);

  const cancelSearch = () => abortControllerRef.current?.abort();

  async function findPosition() {
    if (!(await requestPermission())) {
      return undefined;
    }
    abortControllerRef.current = new AbortController();
    // The search outlives its card, which unmounts when the user scrolls on, but not the form.
    const removeCloseListener = editor.onClosed(cancelSearch);
    setSearch({ isSearching: true });
    const { position, errorCode } = await location.findPosition(abortControllerRef.current.signal);
    removeCloseListener();
    setSearch({ isSearching: false, errorCode });
    return position;
  }

  return { ...search, permissionStatus, findPosition, cancelSearch };
}
