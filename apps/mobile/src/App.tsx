import '@tamagui/native/setup-gesture-handler';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DataProvider, useIsSessionRestored, usePreferences } from './data';
import { DesignSystemProvider, FONT_ASSETS } from './design-system';
import { getDeviceLanguage, I18nProvider, useI18n } from './i18n';
import { createNavigationTheme } from './navigation/createNavigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './ports';
import { ServicesProvider } from './ports/ServicesProvider';
import { useAppliedColorScheme } from './useAppliedColorScheme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <DataProvider deviceLanguage={getDeviceLanguage()}>
              <SplashGate />
            </DataProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts, the session and the preferences are loaded. */
function SplashGate(): ReactNode {
  const { language } = usePreferences();
  const isSessionRestored = useIsSessionRestored();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app still works, in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    isReady && (
      <I18nProvider language={language}>
        <ThemedApp />
      </I18nProvider>
    )
  );
}

function ThemedApp(): ReactNode {
  const { t } = useI18n();
  const colorScheme = useAppliedColorScheme();
  const navigationTheme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <DesignSystemProvider colorScheme={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </DesignSystemProvider>
    </NavigationContainer>
  );
}
