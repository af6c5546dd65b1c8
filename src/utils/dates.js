import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Returns, for example, "20 min ago", "Yesterday" or "3 Nov". */
export function formatTimeAgo(timestamp) {
  const now = new Date();
  const minuteCount = differenceInMinutes(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} hr ago`;
  if (dayCount === 1) return 'Yesterday';
  return format(timestamp, isSameYear(now, timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns, for example, "Saturday at 21:40". */
export function formatDeadline(timestamp) {
  return format(timestamp, "EEEE 'at' HH:mm");
}

export function formatDate(timestamp) {
  return format(timestamp, 'd MMMM yyyy');
}

export function formatDateTime(timestamp) {
  return format(timestamp, "d MMMM yyyy 'at' HH:mm");
}

export function formatDuration(startTimestamp, endTimestamp) {
  const minuteCount = Math.max(1, differenceInMinutes(endTimestamp, startTimestamp));
  if (minuteCount < 60) return `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} hr ${minuteCount % 60} min`;
}
