import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../types/api';

interface Settings {
  language: Language;
  lastServerUrl: string | null;
}

/** Settings of the device, shared by everyone who signs in on it. */
export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      language: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
      lastServerUrl: null,
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function setLanguage(language: Language): void {
  useSettingsStore.setState({ language });
}
