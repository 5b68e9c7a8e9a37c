import { type Language, LANGUAGES } from '@paband/core/messages/translation';
import { findBestLanguageTag } from 'react-native-localize';
import { create } from 'zustand';
import { i18n } from '../../i18n/i18n';
import { store } from '../storage/store';
import { systemLook } from './system-look';
import type { Preferences } from './types';

export const usePreferences = create<Preferences>(() => ({ scheme: 'dark', language: 'en' }));

function deviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}

async function apply(preferences: Preferences): Promise<void> {
  await i18n.changeLanguage(preferences.language);
  systemLook.apply(preferences);
  usePreferences.setState(preferences);
}

export async function restorePreferences(): Promise<void> {
  const [scheme, language] = await Promise.all([
    store.get('preference/scheme'),
    store.get('preference/language'),
  ]);
  await apply({
    scheme: scheme === 'light' ? 'light' : 'dark',
    language: LANGUAGES.find(known => known === language) ?? deviceLanguage(),
  });
}

export async function setPreference<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  await apply({ ...usePreferences.getState(), [name]: value });
  await store.write([[`preference/${name}`, value]]);
}
