/**
 * Zones that the IANA database renamed, as [current name, former name]. V8 reports the former
 * name, and some iOS versions accept only one name of a pair.
 */
const RENAMED_TIMEZONES: readonly (readonly [string, string])[] = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
  ['UTC', 'GMT'],
];

/** Holds valid names only, in lower case, so its size is bounded by the timezone database. */
const runtimeNameCache = new Map<string, string>();

function listEquivalentNames(timezone: string): readonly [string, ...string[]] {
  return RENAMED_TIMEZONES.find(names => names.includes(timezone)) ?? [timezone];
}

function resolveWithIntl(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

/** Returns the name that this runtime's `Intl` has for `timezone`, or null if it has none. */
export function findRuntimeTimezone(timezone: string): string | null {
  const cacheKey = timezone.toLowerCase();
  const runtimeName =
    runtimeNameCache.get(cacheKey) ??
    listEquivalentNames(timezone)
      .map(resolveWithIntl)
      .find(name => name !== null);
  if (runtimeName === undefined) {
    return null;
  }
  runtimeNameCache.set(cacheKey, runtimeName);
  return runtimeName;
}

/** Returns the current IANA name for `timezone`: "US/Eastern" gives "America/New_York". */
export function normalizeTimezone(timezone: string): string {
  return listEquivalentNames(findRuntimeTimezone(timezone) ?? timezone)[0];
}
