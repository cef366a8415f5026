const dateFormat = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat('en-US', { hour: 'numeric', minute: '2-digit' });

export function formatDate(date: Date): string {
  return dateFormat.format(date);
}

/** "Today, 9:12 AM" on the same local day as `now`, otherwise "Jan 7, 2027". */
export function formatRecordDate(date: Date, now: Date): string {
  const isToday = date.toDateString() === now.toDateString();
  return isToday ? `Today, ${timeFormat.format(date)}` : formatDate(date);
}
