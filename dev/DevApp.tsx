import { App } from '@venula/mobile';
import { createNativeServices } from '@venula/mobile/adapters/createNativeServices';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createBrowserServices } from './stand-ins/browser/createBrowserServices';

declare global {
  /** A browser test sets this before the page loads, to address its own server. */
  var VENULA_API_URL: string | undefined;
}

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '3000';
const isBrowser = Platform.OS === 'web';

/** The default is the computer that serves the page, or the bundle to a phone on its network. */
function getApiUrl(): string {
  const metroUrl = isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  const defaultUrl = `http://${new URL(metroUrl).hostname}:${API_PORT}`;
  return globalThis.VENULA_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? defaultUrl;
}

// Detaches the inactive tabs in a browser too. On a phone this is the default.
enableScreens();

const createServices = isBrowser ? createBrowserServices : createNativeServices;
const services = createServices({ apiUrl: getApiUrl() });

export function DevApp(): ReactNode {
  return <App services={services} />;
}
