import { TextField } from './TextField';

interface Props {
  /** What can be searched for. */
  placeholder: string;
  autoFocus?: boolean;
  value: string;
  onChange(query: string): void;
}

export const SearchField = (props: Props) => (
  <TextField
    unlabelled
    autoCorrect={false}
    inputMode="search"
    label="Search"
    {...props}
  />
);
