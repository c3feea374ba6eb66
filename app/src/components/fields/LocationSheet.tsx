import { holdingWords, type PlacedLocation } from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Words } from '../Words';
import { SearchField } from './SearchField';

const MOST_UNSEARCHED = 12;
const MOST_SHOWN = 60;

interface Props {
  title: string;
  locations: readonly PlacedLocation[];
  chosenIds: readonly (string | null | undefined)[];
  onChoose(location: PlacedLocation): void;
  /** A first row, for choosing none of them. */
  none?: { title: string; onPress(): void };
  /** Offers to add what was typed. */
  onAdd?(name: string): void;
  /** Stays open, so that several can be chosen. */
  many?: boolean;
  onClose(): void;
}

interface RowProps {
  title: string;
  chosen: boolean;
  onPress(): void;
}

const Row = ({ title, chosen, onPress }: RowProps) => (
  <Tappable
    role="checkbox"
    aria-checked={chosen}
    onPress={onPress}
    className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-xl p-2 active:bg-muted"
  >
    <Words
      kind="strong"
      ink={chosen ? 'primary' : 'foreground'}
      className="flex-1"
    >
      {title}
    </Words>
    {chosen && <Icon of={Check} ink="primary" />}
  </Tappable>
);

/** Picks from a project's locations, which any words of their full names find. */
export function LocationSheet(props: Props) {
  const { title, locations, chosenIds, none, onAdd, many, onClose } = props;
  const [query, setQuery] = useState('');
  const holds = holdingWords(query);
  const found = locations.filter(one => holds(one.fullName));
  const typed = query.trim();
  const isNew = !found.some(
    one => one.name.toLowerCase() === typed.toLowerCase(),
  );
  const then = (act: () => void) => () => {
    act();
    if (!many) {
      onClose();
    }
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      bar={many && <Button label="Done" onPress={onClose} />}
    >
      {(!!onAdd || locations.length > MOST_UNSEARCHED) && (
        <SearchField
          placeholder={onAdd ? 'Find or add a location' : 'Find a location'}
          value={query}
          onChange={setQuery}
        />
      )}
      <View>
        {none && !typed && (
          <Row
            title={none.title}
            chosen={!chosenIds.some(Boolean)}
            onPress={then(none.onPress)}
          />
        )}
        {found.slice(0, MOST_SHOWN).map(one => (
          <Row
            key={one.id}
            title={one.fullName}
            chosen={chosenIds.includes(one.id)}
            onPress={then(() => props.onChoose(one))}
          />
        ))}
      </View>
      {found.length > MOST_SHOWN && (
        <Words kind="small" ink="quiet">
          {`Search to see the other ${found.length - MOST_SHOWN}.`}
        </Words>
      )}
      {onAdd && !!typed && isNew ? (
        <Button
          kind="plain"
          icon={Plus}
          label={`Add “${typed}”`}
          onPress={then(() => {
            setQuery('');
            onAdd(typed);
          })}
        />
      ) : (
        !!typed &&
        found.length === 0 && (
          <Words kind="small" ink="quiet">
            Nothing matches. Try fewer letters.
          </Words>
        )
      )}
    </Sheet>
  );
}
