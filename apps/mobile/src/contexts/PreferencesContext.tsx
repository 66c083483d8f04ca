import type { Language } from '@esign/domain';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { setRequestLanguage } from '@/api/transport';
import { dressSystem } from '@/device/appearance';
import { declareLanguage, deviceLanguage } from '@/device/locale';
import { storage } from '@/device/storage';
import type { Scheme } from '@/theme';

const STORAGE_KEY = 'preferences';

type Appearance = Scheme | 'system';

interface Choices {
  /** Absent until the user chooses, so that the app follows the device. */
  language?: Language;
  appearance?: Appearance;
}

interface Preferences extends Required<Choices> {
  scheme: Scheme;
  choose: (change: Choices) => void;
}

const PreferencesContext = createContext<Preferences | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const [choices, setChoices] = useState<Choices>();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => {
    void storage.read<Choices>(STORAGE_KEY).then(saved => setChoices(saved ?? {}));
  }, []);

  const preferences = useMemo((): Preferences | undefined => {
    if (!choices) return undefined;
    const { language = deviceLanguage(), appearance = 'system' } = choices;
    return {
      language,
      appearance,
      scheme: appearance === 'system' ? systemScheme : appearance,
      choose(change) {
        const next = { ...choices, ...change };
        setChoices(next);
        void storage.write(STORAGE_KEY, next);
      }
    };
  }, [choices, systemScheme]);

  useEffect(() => {
    if (!preferences) return;
    setRequestLanguage(preferences.language);
    declareLanguage(preferences.language);
    dressSystem(preferences.scheme, preferences.appearance === 'system');
  }, [preferences]);

  return preferences ? (
    <PreferencesContext value={preferences}>{children}</PreferencesContext>
  ) : null;
}

export function usePreferences() {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences needs a PreferencesProvider above it');
  return preferences;
}
