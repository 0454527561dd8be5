import { toCalendarDate } from '../../../domain/dates';

/** Includes the time, since several backups can be from one day. */
export function formatTimestamp(timestamp, { formatDate, locale }) {
  const time = new Date(timestamp).toLocaleTimeString(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatDate(toCalendarDate(timestamp))}, ${time}`;
}
