// Hermes has no Intl.supportedValuesOf, so the zones come from a bundled list.
import ZONES from '@vvo/tzdb/raw-time-zones.json';

import { matchesSearchQuery, normalizeSearchText } from './searchText';
import { getZoneCity, isKnownTimeZone } from './timeZones';

const MAX_RESULT_COUNT = 30;

const findZone = timeZone =>
  ZONES.find(zone => zone.name === timeZone) ??
  ZONES.find(zone => zone.group.includes(timeZone));

/** Returns the listed name for timeZone or an alias of it, or '' for a zone with no city, such as UTC. */
export const getListedTimeZone = timeZone => findZone(timeZone)?.name ?? '';

/** Returns 'Berlin, Germany' for 'Europe/Berlin'. */
export const getZoneLabel = timeZone =>
  [getZoneCity(timeZone), findZone(timeZone)?.countryName]
    .filter(Boolean)
    .join(', ');

const getSearchText = zone =>
  [
    ...zone.group.map(getZoneCity),
    ...zone.mainCities,
    zone.countryName,
    zone.alternativeName,
  ].join(' ');

const listOtherCities = zone =>
  zone.mainCities.filter(
    city => !matchesSearchQuery(city, getZoneCity(zone.name)),
  );

/**
 * Returns `{timeZone, cities}` for each zone that matches query: first those
 * named after it, then those with several large cities.
 */
export const searchTimeZones = query => {
  const prefix = normalizeSearchText(query);
  const getRank = zone =>
    normalizeSearchText(getZoneCity(zone.name)).startsWith(prefix) ? 0 : 1;
  return ZONES.filter(zone => matchesSearchQuery(getSearchText(zone), query))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        second.mainCities.length - first.mainCities.length,
    )
    .slice(0, MAX_RESULT_COUNT)
    .filter(zone => isKnownTimeZone(zone.name))
    .map(zone => ({ timeZone: zone.name, cities: listOtherCities(zone) }));
};
