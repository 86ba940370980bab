import { type ReactNode, useState } from 'react';

import { SearchField } from '@/design-system';

import { formatTimeZoneCity } from '../choiceLabels';
import { getDeviceTimeZone } from '../reader/timeZones';
import type { ChoiceOption } from './choiceOptions';
import { OptionForm } from './OptionForm';
import { listTimeZoneOptions, searchTimeZones } from './timeZoneOptions';

const HINT =
  'Choose the zone that the device’s clock was set to. Farro remembers it. Readings that you already imported in another zone would be added again.';

function listSuggestions(currentTimeZone: string): ChoiceOption<string>[] {
  const deviceTimeZone = getDeviceTimeZone();
  return [...new Set([currentTimeZone, deviceTimeZone])].map((value) => ({
    value,
    title: formatTimeZoneCity(value),
    subtitle: value === deviceTimeZone ? 'This phone’s time zone' : 'In use for imports',
  }));
}

interface TimeZoneFormProps {
  initialTimeZone: string;
  onDone: (timeZone: string) => void;
}

export function TimeZoneForm({ initialTimeZone, onDone }: TimeZoneFormProps): ReactNode {
  const [query, setQuery] = useState('');
  const [allOptions] = useState(listTimeZoneOptions);
  const isSearching = query.trim() !== '';
  const options = isSearching
    ? searchTimeZones(allOptions, query)
    : listSuggestions(initialTimeZone);
  const searchHint = options.length === 0 ? 'No match. Try the name of the country.' : '';

  return (
    <OptionForm
      title="Time zone"
      hint={isSearching ? searchHint : HINT}
      searchField={<SearchField label="Country or city" value={query} onChangeText={setQuery} />}
      options={options}
      initialValue={initialTimeZone}
      onDone={onDone}
    />
  );
}
