import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';

import { NotificationListener } from './NotificationListener';
import { SignedInStack } from './SignedInStack';
import { useAcceptedRequests } from './useAcceptedRequests';
import { useLinking } from './useLinking';
import { SheetProvider } from '../components/ui/SheetProvider';
import { useNeedsDisplayName } from '../hooks/queries/profile';
import { useMatchSession } from '../hooks/useMatchSession';
import { useTheme } from '../hooks/useTheme';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { useProfileId } from '../stores/authStore';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
  };
}

export function RootNavigator({ onReady }) {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const profileId = useProfileId();
  const needsDisplayName = useNeedsDisplayName();
  const isOnboarded = profileId !== null && !needsDisplayName;
  const linking = useLinking(isOnboarded);
  const isMatchStoreLoaded = useMatchSession(profileId);
  const isRestoringQueries = useIsRestoring();
  useAcceptedRequests(navigationRef);
  if (isRestoringQueries || (profileId && !isMatchStoreLoaded)) return null;

  return (
    <NavigationContainer
      // The container reads its initial link only when it mounts.
      key={isOnboarded}
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <SheetProvider>
        {profileId ? <SignedInStack /> : <SignedOutStack />}
        {isOnboarded && <NotificationListener navigationRef={navigationRef} />}
      </SheetProvider>
    </NavigationContainer>
  );
}

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </Stack.Navigator>
  );
}
