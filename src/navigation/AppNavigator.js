import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { CardStyleInterpolators, createStackNavigator } from '@react-navigation/stack';
import { useTheme } from '@rneui/themed';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectIsSignInExpired, selectMemberPrincipal } from '../store/accountSlice';
import { getRoutes, INITIAL_STATES } from './routes';
import { useCaptureRecovery } from './useCaptureRecovery';
import { useIncomingLinks } from './useIncomingLinks';
import { useSessionEndRedirect } from './useSessionEndRedirect';
import { useSubmissionToasts } from './useSubmissionToasts';

const Stack = createStackNavigator();

// `animation: 'none'` takes covered screens out of the layout, and their lists lose their position.
const INSTANT_SPEC = { animation: 'timing', config: { duration: 0 } };
const INSTANT_TRANSITION = {
  transitionSpec: { open: INSTANT_SPEC, close: INSTANT_SPEC },
  cardStyleInterpolator: CardStyleInterpolators.forNoAnimation,
};

function selectAccountStatus(state) {
  if (selectMemberPrincipal(state)) {
    return 'signedIn';
  }
  return selectIsSignInExpired(state) ? 'expired' : 'signedOut';
}

export function AppNavigator() {
  const { colors, mode } = useTheme().theme;
  const accountStatus = useSelector(selectAccountStatus);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  useIncomingLinks(navigationRef);
  useCaptureRecovery(navigationRef, accountStatus);
  useSubmissionToasts(navigationRef);
  useSessionEndRedirect(navigationRef);

  const navigationTheme = {
    ...DefaultTheme,
    dark: mode === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  const screenOptions = {
    headerShown: false,
    ...(isMotionReduced ? INSTANT_TRANSITION : { animation: 'default' }),
    cardStyle: { flex: 1 },
  };

  // The key replaces the whole stack, so no screen outlives the account that it shows.
  return (
    <NavigationContainer
      key={accountStatus}
      ref={navigationRef}
      theme={navigationTheme}
      initialState={INITIAL_STATES[accountStatus]}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {getRoutes(accountStatus).map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
