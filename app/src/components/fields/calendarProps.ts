export interface CalendarInputProps {
  label: string;
  /** A date is `YYYY-MM-DD` and a time `HH:mm`, with no zone. */
  mode: 'date' | 'time';
  value: string | null;
  onChange(value: string): void;
  error?: string;
}
