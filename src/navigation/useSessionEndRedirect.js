import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectNextEndNotice } from '../store/liveSessionsSlice';

/** Replaces the screens of a shared draft with the reason why its session is over. */
export function useSessionEndRedirect(navigationRef) {
  const notice = useSelector(selectNextEndNotice);

  useEffect(() => {
    if (notice) {
      const { routes } = navigationRef.getRootState();
      const otherRoutes = routes.filter(route => route.params?.draftId !== notice.draftId);
      navigationRef.reset({
        routes: [...otherRoutes, { name: 'SessionEnded', params: { notice } }],
      });
    }
  }, [notice, navigationRef]);
}
