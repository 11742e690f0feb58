import type { Language } from './accounts';

// Argentina, Chile and Uruguay use the same separators.
const NUMBER_FORMATS: Record<Language, Intl.NumberFormat> = {
  es: new Intl.NumberFormat('es-AR', { maximumFractionDigits: 1 }),
  en: new Intl.NumberFormat('en', { maximumFractionDigits: 1 }),
};

export function formatNumber(value: number, language: Language): string {
  return NUMBER_FORMATS[language].format(value);
}

export function formatDistance(distanceM: number, language: Language): string {
  return distanceM < 1000
    ? `${Math.round(distanceM)} m`
    : `${formatNumber(distanceM / 1000, language)} km`;
}
