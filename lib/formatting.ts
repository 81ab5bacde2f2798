import dayjs from 'dayjs';

/** Returns "9:41 AM". The no-break space keeps AM or PM on the line of its time. */
export function formatClockTime(time: string): string {
  return dayjs(time).format('h:mm\u00A0A');
}

/** Returns "9:41 AM" for today, and otherwise "yesterday", "Jan 5" or "Jan 5, 2026". */
export function formatShortTime(time: string, currentDate: string): string {
  const isToday = dayjs(time).isSame(currentDate, 'day');
  return isToday ? formatClockTime(time) : formatDay(time, currentDate);
}

/** Returns "today at 9:41 AM", "yesterday at 9:41 AM" or "Jan 5 at 9:41 AM". */
export function formatDateTime(time: string, currentDate: string): string {
  return `${formatDay(time, currentDate)} at ${formatClockTime(time)}`;
}

/** Returns "820 KB", "4.2 MB" or "1.3 GB", in the decimal units that system settings use. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.round(byteCount / 1e3)} KB`;
}

/** Returns "1 photo" or "2 photos". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatDay(time: string, currentDate: string): string {
  const date = dayjs(time);
  if (date.isSame(currentDate, 'day')) return 'today';
  if (date.add(1, 'day').isSame(currentDate, 'day')) return 'yesterday';
  return date.format(date.isSame(currentDate, 'year') ? 'MMM D' : 'MMM D, YYYY');
}
