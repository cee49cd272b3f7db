const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** A date on the user's calendar, as the number of days since 1 January 1970. */
export type CalendarDay = number;

/** `timezoneOffsetMinutes` is UTC minus local time, and defaults to the device's at `timeMs`. */
export function getCalendarDay(
  timeMs: number,
  timezoneOffsetMinutes = new Date(timeMs).getTimezoneOffset(),
): CalendarDay {
  return Math.floor((timeMs - timezoneOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY);
}

/** Formats `day` independent of the device locale: "Mon 8 Feb 2027". */
export function formatDay(day: CalendarDay): string {
  const [weekday, dayOfMonth, month, year] = new Date(day * MS_PER_DAY).toUTCString().split(/,? /);
  return `${weekday} ${Number(dayOfMonth)} ${month} ${year}`;
}
