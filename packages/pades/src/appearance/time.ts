import { LRUCache } from 'lru-cache';

// A batch repeats one time within each second.
const shown = new LRUCache<string, string>({ max: 10 });
const formats = new Map<string, Intl.DateTimeFormat>();
const ZONE_NAMES: Record<string, string> = {
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT'
};

/** `2027-01-06 13:45:10 WIB (UTC+07:00)`, which reads the same in either language. */
export function shownTime(time: Date, timeZone: string): string {
  const moment = `${Math.floor(time.getTime() / 1000)} ${timeZone}`;
  const text = shown.get(moment) ?? spell(time, timeZone);
  shown.set(moment, text);
  return text;
}

function spell(time: Date, timeZone: string): string {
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
