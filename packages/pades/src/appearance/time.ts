const formats = new Map<string, Intl.DateTimeFormat>();
const ZONE_NAMES: Record<string, string> = {
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT'
};

/** `2027-01-06 13:45:10 WIB (UTC+07:00)`, which reads the same in either language. */
export function shownTime(time: Date, timeZone: string): string {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
      timeZoneName: 'longOffset'
    });
  formats.set(timeZone, format);
  const { year, month, day, hour, minute, second, timeZoneName } = Object.fromEntries(
    format.formatToParts(time).map(({ type, value }) => [type, value])
  );
  const offset = timeZoneName?.replace('GMT', 'UTC');
  const zone = timeZone in ZONE_NAMES ? `${ZONE_NAMES[timeZone]} (${offset})` : offset;
  return `${year}-${month}-${day} ${hour}:${minute}:${second} ${zone}`;
}
