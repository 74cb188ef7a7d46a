import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { memo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { EmailVerificationScreen } from '../screens/auth/EmailVerificationScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CategoryScreen } from '../screens/catalogue/CategoryScreen';
import { CustomValueEditorScreen } from '../screens/catalogue/CustomValueEditorScreen';
import { LabValueScreen } from '../screens/catalogue/LabValueScreen';
import { VisitorCatalogueScreen } from '../screens/catalogue/VisitorCatalogueScreen';
import { ContextEditorScreen } from '../screens/context/ContextEditorScreen';
import { AllValuesScreen } from '../screens/dashboard/AllValuesScreen';
import { DrawDetailScreen } from '../screens/draws/DrawDetailScreen';
import { DrawEditorScreen } from '../screens/editor/DrawEditorScreen';
import { ImportPreviousAppScreen } from '../screens/import/ImportPreviousAppScreen';
import { ImportReportScreen } from '../screens/import/ImportReportScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { RejectedEditsScreen } from '../screens/sync/RejectedEditsScreen';
import { TrendScreen } from '../screens/trend/TrendScreen';
import type { RootParamList } from './routes';
import { ScreenRecord, SwipedRouteKeyContext } from './ScreenRecord';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } } as const;

/**
 * `animation: 'none'` would turn off the swipe back, and give a covered screen `display: 'none'`,
 * under which every row measures 0 and FlashList mounts all of them.
 */
const REDUCED_MOTION_OPTIONS: StackNavigationOptions =
  Platform.OS === 'ios'
    ? { animation: 'fade', gestureDirection: 'horizontal' }
    : { transitionSpec: { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION } };

type Audience = 'visitor' | 'newUser' | 'patient';

/** The first screen that is rendered for `audience` is the one that opens. */
export const RootStack = memo(function RootStack({ audience }: { audience: Audience }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [swipedRouteKey, setSwipedRouteKey] = useState<string | null>(null);
  return (
    <Stack.Navigator
      layout={({ children }) => (
        <SwipedRouteKeyContext value={swipedRouteKey}>{children}</SwipedRouteKeyContext>
      )}
      screenLayout={({ children }) => <ScreenRecord>{children}</ScreenRecord>}
      screenListeners={({ route }) => ({ gestureStart: () => setSwipedRouteKey(route.key) })}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
      }}
    >
      {audience === 'visitor' && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="VisitorCatalogue" component={VisitorCatalogueScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
        </Stack.Group>
      )}
      {audience === 'newUser' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {audience === 'patient' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="DrawDetail" component={DrawDetailScreen} />
          <Stack.Screen name="DrawEditor" component={DrawEditorScreen} />
          <Stack.Screen name="Trend" component={TrendScreen} />
          <Stack.Screen name="AllValues" component={AllValuesScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="CustomValueEditor" component={CustomValueEditorScreen} />
          <Stack.Screen name="ContextEditor" component={ContextEditorScreen} />
          <Stack.Screen name="ImportReport" component={ImportReportScreen} />
          <Stack.Screen name="ImportPreviousApp" component={ImportPreviousAppScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="EmailVerification" component={EmailVerificationScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="RejectedEdits" component={RejectedEditsScreen} />
        </Stack.Group>
      )}
      {/* Open to everyone: an expired session signs in again. A new key closes these screens. */}
      <Stack.Group navigationKey={audience}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="LabValue" component={LabValueScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
