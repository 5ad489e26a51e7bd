import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {getLocaleTag} from './languages';

interface Formatters {
  /** A string `date` is an ISO timestamp. */
  formatDate(date: string | Date, options: Intl.DateTimeFormatOptions): string;
  formatNumber(value: number): string;
}

export function createFormatters(language: string): Formatters {
  const localeTag = getLocaleTag(language);
  return {
    formatDate: (date, options) =>
      new Intl.DateTimeFormat(localeTag, options).format(new Date(date)),
    formatNumber: value => new Intl.NumberFormat(localeTag).format(value),
  };
}

export function useFormatters(): Formatters {
  const {language} = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}

/** Formats a change in score points with its sign: "+7", "−4" or "±0". */
export function formatDelta(delta: number): string {
  if (delta === 0) {
    return '±0';
  }
  return delta > 0 ? `+${delta}` : `−${-delta}`;
}
