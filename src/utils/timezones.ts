import { t } from "@lingui/core/macro";
import { type RawTimeZone, rawTimeZones } from "@vvo/tzdb";

import { matchesSearch } from "./search";
import { joinDetails } from "./text";

export function getDeviceTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "New York" for the IANA name "America/New_York". */
export function getTimezoneCity(timezone: string): string {
  const englishName = timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
  return getTranslatedZones()[timezone]?.city ?? englishName;
}

/** Returns "New York time" for the IANA name "America/New_York". */
export function formatTimezone(timezone: string): string {
  return t`${{ city: getTimezoneCity(timezone) }} time`;
}

/** Returns, for example, "United States · Eastern Time". */
export function describeTimezone(zone: RawTimeZone): string {
  const { countryName, alternativeName } = getTranslatedZones()[zone.name] ?? zone;
  return joinDetails(countryName, alternativeName);
}

export function searchTimezones(searchText: string): RawTimeZone[] {
  const translatedZones = getTranslatedZones();
  return rawTimeZones.filter((zone) => {
    const names = [getTimezoneCity(zone.name), zone.countryName, ...zone.mainCities];
    const translatedNames = Object.values(translatedZones[zone.name] ?? {});
    return matchesSearch([...names, ...translatedNames].join(" "), searchText);
  });
}

/** The database has only English names, and Hermes has no `Intl.DisplayNames`. */
function getTranslatedZones(): Record<
  string,
  { city: string; countryName: string; alternativeName: string }
> {
  return {
    "Asia/Seoul": { city: t`Seoul`, countryName: t`South Korea`, alternativeName: t`Korean Time` },
  };
}
