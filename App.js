import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONT_FILES } from './components/ui/icon';
import OverlayHost from './components/ui/overlay-host';
import ToastHost from './components/ui/toast-host';
import { sortCollection } from './global/collection';
import { LanguageProvider, useTranslator } from './global/language';
import { useNativeTheme } from './global/native-theme';
import { useSettingsStore } from './global/settings';
import { resetStartup, startApp, useStartupStore } from './global/startup';
import { FONT_FILES, ThemeProvider, useTheme } from './global/theme';
import BrandHeader from './navigation/brand-header';
import Routes from './routes';
import Startup from './screens/startup';

SplashScreen.preventAutoHideAsync();

/** Re-sorts the collection when the sort setting or the language changes. Renders nothing. */
function SortOrderSync() {
  const sortKey = useSettingsStore((settings) => settings.sortKey);
  const { locale } = useTranslator();
  useLayoutEffect(() => sortCollection(sortKey, locale), [sortKey, locale]);
  return null;
}

function AppContent({ device }) {
  const { phase, error, draft } = useStartupStore();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  const { colorScheme } = useTheme();
  useNativeTheme(device.system);

  useEffect(() => {
    startApp(device);
    return resetStartup;
  }, [device]);

  // The splash screen stays until the stored theme is known, so the wrong theme never flashes.
  const canRender = phase !== 'opening' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (canRender) SplashScreen.hide();
  }, [canRender]);
  if (!canRender) return null;

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {phase === 'ready' ? (
        <Routes draft={draft} />
      ) : (
        <Startup header={<BrandHeader />} error={error} onRetry={() => startApp(device)} />
      )}
      <OverlayHost />
      <ToastHost />
    </>
  );
}

/** `device` holds the platform adapters. The entry point builds it; see index.js. */
export default function App({ device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <LanguageProvider>
              <SortOrderSync />
              <AppContent device={device} />
            </LanguageProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
