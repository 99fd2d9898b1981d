import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { findLinkRoute } from './findLinkRoute';

/** Opens the link that launched the app, and each later one, on top of the current screen. */
export function useIncomingLinks(navigationRef) {
  const { links, logger } = useServices().adapters;

  useEffect(() => {
    function openUrl(url) {
      const route = url && findLinkRoute(url);
      if (route) {
        navigationRef.dispatch(StackActions.push(route.name, route.params));
      }
    }

    links.getInitialUrl().then(openUrl, logger.logError);
    return links.subscribe(openUrl);
  }, [links, logger, navigationRef]);
}
