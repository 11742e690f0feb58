import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../contracts/accounts';
import { SECOND_MS } from '../../../contracts/time';
import { getLanguage } from '../../i18n';
import { createFormatters } from '../utils/formatters';
import { useNow } from './useNow';

const AGE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

export function useLanguage(): Language {
  return getLanguage(useTranslation().i18n.language);
}

export function useFormatters() {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(t, language), [t, language]);
}

/** Returns how long ago `time` was, and keeps it current. */
export function useAge(time: number): string {
  return useFormatters().formatAge(time, useNow(AGE_REFRESH_INTERVAL_MS));
}
