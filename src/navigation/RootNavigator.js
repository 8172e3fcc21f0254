import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ToastHost } from '../components/Toast/ToastHost';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { recordActivity } from '../store/sessionExpiry';
import { selectIsOnboarded } from '../store/settingsSlice';
import { COLORS } from '../theme';
import { LINKING } from './linking';
import { MemberGuard } from './MemberGuard';
import { STACK_ROUTES } from './routes';
import { styles } from './styles';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.page } };

// From iOS 26 a swipe anywhere goes back by default, which conflicts with dragging along a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const STACK_SCREENS = STACK_ROUTES.map(({ name, component, access }) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    layout={access && (({ children }) => <MemberGuard access={access}>{children}</MemberGuard>)}
  />
));

export function RootNavigator() {
  const dispatch = useDispatch();
  const isOnboarded = useSelector(selectIsOnboarded);
  useDeviceEvents();

  function handleInput() {
    dispatch(recordActivity());
    // Declines the touch, which continues to its target.
    return false;
  }

  if (!isOnboarded) return <OnboardingScreen />;
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={handleInput}>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        linking={LINKING}
        documentTitle={{ enabled: false }}
        onStateChange={handleInput}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_SCREENS}
        </Stack.Navigator>
      </NavigationContainer>
      <ToastHost />
    </View>
  );
}
