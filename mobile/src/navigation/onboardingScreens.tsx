import { AboutYouScreen } from '../screens/onboarding/AboutYouScreen';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { RegionUnavailableScreen } from '../screens/onboarding/RegionUnavailableScreen';
import { SignInCodeScreen } from '../screens/onboarding/SignInCodeScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { VerifyPhoneScreen } from '../screens/onboarding/VerifyPhoneScreen';
import { Stack } from './routes';

export const signInScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{ title: 'Sign in', headerShown: false }}
    />
    <Stack.Screen
      name="SignInCode"
      component={SignInCodeScreen}
      options={{ title: 'Check your email' }}
    />
  </>
);

export const onboardingScreens = (
  <>
    <Stack.Screen name="AboutYou" component={AboutYouScreen} options={{ title: 'About you' }} />
    <Stack.Screen
      name="RegionUnavailable"
      component={RegionUnavailableScreen}
      options={{ title: 'Evenkeel' }}
    />
    <Stack.Screen
      name="Disclaimer"
      component={DisclaimerScreen}
      options={{ title: 'Before you start' }}
    />
  </>
);

/** The last step of onboarding, and reachable later when it was put off. */
export const verifyPhoneScreen = (
  <Stack.Screen
    name="VerifyPhone"
    component={VerifyPhoneScreen}
    options={{ title: 'Text messages' }}
  />
);
