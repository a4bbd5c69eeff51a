import {i18n} from './i18n';

/** Returns "today, 14:05", "yesterday, 14:05", or the date, in the phone's locale and time zone. */
export function formatPastTime(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  const time = date.toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'});
  switch (date.toDateString()) {
    case now.toDateString():
      return i18n.t('history.time.today', {time});
    case yesterday.toDateString():
      return i18n.t('history.time.yesterday', {time});
    default:
      return date.toLocaleDateString(undefined, {day: 'numeric', month: 'short', year: 'numeric'});
  }
}
