import {useTranslation} from 'react-i18next';

import {useFormatters} from 'i18n';

/** Each function takes an ISO timestamp and formats it in local time. */
interface DateLabels {
  /** Returns "Today", "Yesterday" or a date with its weekday. */
  formatDay(timestamp: string): string;
  formatShortDate(timestamp: string): string;
  formatTime(timestamp: string): string;
}

/** Older dates show their year. */
const MAX_AGE_WITHOUT_YEAR_MS = 300 * 24 * 60 * 60 * 1000;

const DAY_AND_MONTH = {day: 'numeric', month: 'short'} as const;

export function useDateLabels(): DateLabels {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  function formatDay(timestamp: string): string {
    const date = new Date(timestamp);
    const now = new Date();
    const yesterday = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() - 1,
    );
    if (date.toDateString() === now.toDateString()) {
      return t('history.today');
    }
    if (date.toDateString() === yesterday.toDateString()) {
      return t('history.yesterday');
    }
    return now.getTime() - date.getTime() > MAX_AGE_WITHOUT_YEAR_MS
      ? formatDate(date, {...DAY_AND_MONTH, year: 'numeric'})
      : formatDate(date, {...DAY_AND_MONTH, weekday: 'short'});
  }

  return {
    formatDay,
    formatShortDate: timestamp => formatDate(timestamp, DAY_AND_MONTH),
    formatTime: timestamp =>
      formatDate(timestamp, {hour: 'numeric', minute: '2-digit'}),
  };
}
