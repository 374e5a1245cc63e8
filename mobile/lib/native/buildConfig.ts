import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns `EXPO_PUBLIC_API_URL` without a trailing `/api`, or else the server on Metro's host. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/(\/api)?\/*$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a build without Metro');
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}
