import { type Country, getAllCountries, getTimezone } from 'countries-and-timezones';

import { normalizeText } from '@/domain/text';

import { formatTimeZoneCity } from '../choiceLabels';
import { isSupportedTimeZone } from '../reader/timeZones';
import type { ChoiceOption } from './choiceOptions';

const MAX_RESULT_COUNT = 50;

/** Uses aliases only for a country without a zone of its own: Oslo is an alias of Berlin. */
function listCountryTimeZones(country: Country): string[] {
  const zones = country.timezones
    .map((name) => getTimezone(name))
    .filter((zone) => zone.name.includes('/') && zone.countries[0] === country.id);
  const canonicalZones = zones.filter((zone) => !zone.aliasOf);
  return (canonicalZones.length > 0 ? canonicalZones : zones).map((zone) => zone.name);
}

export function listTimeZoneOptions(): ChoiceOption<string>[] {
  const countryOptions = Object.values(getAllCountries({ deprecated: true })).flatMap((country) =>
    listCountryTimeZones(country).map((value) => ({
      value,
      title: formatTimeZoneCity(value),
      subtitle: country.name,
    })),
  );
  return [...countryOptions, { value: 'UTC', title: 'UTC', subtitle: 'Universal time' }];
}

export function searchTimeZones(
  options: ChoiceOption<string>[],
  query: string,
): ChoiceOption<string>[] {
  const prefix = ` ${normalizeText(query)}`;
  return options
    .filter(({ title, subtitle }) => ` ${normalizeText(`${title} ${subtitle}`)}`.includes(prefix))
    .slice(0, MAX_RESULT_COUNT)
    .filter((option) => isSupportedTimeZone(option.value));
}
