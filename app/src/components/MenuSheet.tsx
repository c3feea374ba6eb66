import { useState } from 'react';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { afterClosing } from './afterClosing';
import { TextField } from './fields/TextField';
import { Icon, IconTile, type Glyph } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface MenuOption {
  key?: string;
  title: string;
  icon?: Glyph;
  chosen?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  options: readonly MenuOption[];
  onClose(): void;
}

const MOST_UNSEARCHED = 15;
const MOST_SHOWN = 50;

/** Choices or actions in a bottom sheet, which closes when one is picked. A long list can be searched. */
export function MenuSheet({ title, options, onClose }: Props) {
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const found = options.filter(option =>
    option.title.toLowerCase().includes(sought),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MOST_UNSEARCHED && (
        <TextField
          unlabelled
          label="Search"
          placeholder="Search"
          autoCorrect={false}
          value={query}
          onChange={setQuery}
          hint={
            found.length === 0
              ? 'Nothing matches. Try fewer letters.'
              : undefined
          }
        />
      )}
      <View>
        {found.slice(0, MOST_SHOWN).map(option => (
          <Tappable
            key={option.key ?? option.title}
            role="button"
            onPress={() => {
              onClose();
              afterClosing(option.onPress);
            }}
            className="-mx-2 min-h-12 flex-row items-center gap-3 rounded-xl p-2 active:bg-muted"
          >
            {option.icon && <IconTile of={option.icon} />}
            <Words
              kind="strong"
              ink={option.chosen ? 'primary' : 'foreground'}
              className="flex-1"
            >
              {option.title}
            </Words>
            {option.chosen && <Icon of={Check} ink="primary" />}
          </Tappable>
        ))}
      </View>
      {found.length > MOST_SHOWN && (
        <Words
          kind="small"
          ink="quiet"
        >{`Search to see the other ${found.length - MOST_SHOWN}.`}</Words>
      )}
    </Sheet>
  );
}
