// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../../contracts/accounts';
import { countrySchema, type Country } from '../../contracts/countries';
import en from './locales/en.json';
import esAR from './locales/es-AR.json';
import es from './locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

export function getDeviceCountry(deviceLocale: string): Country | undefined {
  return countrySchema.options.find(country =>
    deviceLocale.split(/[-_]/).includes(country),
  );
}

/** Spanish uses voseo (`es-AR`) in Argentina and Uruguay, and tuteo (`es`) in Chile. */
export function resolveLocale(
  deviceLocale: string,
  chosenLanguage: Language | null,
  profileCountry?: Country,
): string {
  const language =
    chosenLanguage ?? (deviceLocale.startsWith('es') ? 'es' : 'en');
  if (language === 'en') {
    return 'en';
  }
  return (profileCountry ?? getDeviceCountry(deviceLocale)) === 'CL'
    ? 'es'
    : 'es-AR';
}

export function getLanguage(locale: string): Language {
  return locale === 'en' ? 'en' : 'es';
}

export async function createI18n(locale: string): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: locale,
    fallbackLng: 'es',
    resources: {
      en: { translation: en },
      es: { translation: es },
      'es-AR': { translation: esAR },
    },
    interpolation: { escapeValue: false },
  });
  return instance;
}
