import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';

export function createConnectivity() {
  // By default NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown; a request is then worth trying.
    subscribe: onIsOnline =>
      NetInfo.addEventListener(({ isConnected }) => onIsOnline(isConnected !== false)),
  };
}

export function createAppState() {
  return {
    // iOS can end an app from the app switcher, where its state is 'inactive'.
    subscribe(onIsActive) {
      const subscription = AppState.addEventListener('change', state =>
        onIsActive(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}

export function createLinks() {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe(onUrl) {
      const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
      return () => subscription.remove();
    },
  };
}
