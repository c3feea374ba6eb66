import { holdingWords, NAME_LISTS, type NameList } from '@site-records/domain';
import { useRead } from '../../hooks/useRead';
import { readNameList } from '../../infrastructure/records/typedNames';
import { Chips } from '../Chips';
import { TextField, type TextFieldProps } from './TextField';

const MOST_OFFERED = 5;

interface Props extends TextFieldProps {
  list: NameList;
  projectId: string;
  /** A visitor is typing, so suppliers are left out. */
  atGate?: boolean;
  /** Offered before the rest. */
  likely?: readonly string[];
  /** Never offered. */
  except?: string;
}

/** A firm or a piece of plant: any words, or one that the project already has. */
export function NameField(props: Props) {
  const { list, projectId, atGate, likely = [], except, ...field } = props;
  const all = useRead(readNameList, projectId, list, !atGate).data ?? [];
  const holds = holdingWords(field.value);
  const offered = new Set([
    ...likely.filter(name => holds(name)),
    ...all
      .filter(one => holds(one.name, ...one.otherSpellings))
      .map(one => one.name),
  ]);
  const choices = [...offered]
    .filter(name => name !== except)
    .slice(0, MOST_OFFERED)
    .map(name => [name, name] as const);
  return (
    <>
      <TextField
        autoCapitalize={list === 'firms' ? 'words' : 'sentences'}
        {...field}
      />
      {choices.length > 0 && (
        <Chips
          label={`${NAME_LISTS[list]} on this job`}
          choices={choices}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
