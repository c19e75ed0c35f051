import { rawTimeZones } from "@vvo/tzdb";

import { matchesSearch } from "./search";

export function getDeviceTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "New York" for the IANA name "America/New_York". */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

export function searchTimezones(searchText: string) {
  return rawTimeZones.filter((zone) => {
    const names = [getTimezoneCity(zone.name), zone.countryName, ...zone.mainCities];
    return matchesSearch(names.join(" "), searchText);
  });
}
