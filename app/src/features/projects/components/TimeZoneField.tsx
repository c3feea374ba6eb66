import { useState } from 'react';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import type { FieldProps } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';

// Hermes cannot list the zones that it knows.
const USUAL = [
  'Australia/Sydney',
  'Australia/Melbourne',
  'Australia/Brisbane',
  'Australia/Adelaide',
  'Australia/Perth',
  'Australia/Hobart',
  'Australia/Darwin',
  'Pacific/Auckland',
];

/** "Sydney time" */
export const zoneInWords = (zone: string) =>
  `${zone.replace(/.*\//, '').replaceAll('_', ' ')} time`;

/** One of the usual zones or the project's own, with any other a name away. */
export function TimeZoneField(field: Omit<FieldProps<string>, 'label'>) {
  const [typing, setTyping] = useState(false);
  const hint = "The diary's days and the times on PDFs follow it.";
  const zones = [...new Set([field.value, ...USUAL])].filter(Boolean);
  return typing ? (
    <TextField
      {...field}
      label="Time zone"
      hint={`Such as Europe/London. ${hint}`}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
    />
  ) : (
    <ChoiceField<string | null>
      {...field}
      label="Time zone"
      hint={hint}
      choices={[
        ...zones.map(zone => [zone, zoneInWords(zone)] as const),
        [null, 'Somewhere else'],
      ]}
      onChange={zone => (zone ? field.onChange(zone) : setTyping(true))}
    />
  );
}
