import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';

import { linking } from './linking';
import { SignedInStack } from './SignedInStack';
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
  const profileId = useProfileId();
  const isMatchStoreLoaded = useMatchSession(profileId);
  const isRestoringQueries = useIsRestoring();
  if (isRestoringQueries || (profileId && !isMatchStoreLoaded)) return null;

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      linking={profileId ? linking : undefined}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <BottomSheetModalProvider>
        {profileId ? <SignedInStack /> : <SignedOutStack />}
      </BottomSheetModalProvider>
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
