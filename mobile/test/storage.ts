import AsyncStorage from '@react-native-async-storage/async-storage';

/** Writes `userData` in storage format 1, as a user who has completed onboarding. */
export function storeUserData(userData = {}) {
  const state = { hasCompletedOnboarding: true, ...userData };
  return AsyncStorage.setItem('staulotse.user-data', JSON.stringify({ version: 1, state }));
}

export async function readUserData() {
  return JSON.parse(await AsyncStorage.getItem('staulotse.user-data')).state;
}
