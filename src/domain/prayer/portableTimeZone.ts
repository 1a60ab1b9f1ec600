/**
 * Hermes accepts only the names in NSTimeZone.knownTimeZoneNames on iOS, which omits some current IANA names,
 * and in TimeZone.getAvailableIDs() on Android, which omits names that are newer than the phone's system.
 */
const PORTABLE_TIME_ZONES = new Map([
  // Renamed zones, to their former names.
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  // Zones created since 2018, to older zones with the same current rules.
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
]);

export function toPortableTimeZone(timeZone: string): string {
  return PORTABLE_TIME_ZONES.get(timeZone) ?? timeZone;
}
