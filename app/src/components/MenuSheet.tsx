import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { afterClosing } from './afterClosing';
import { Icon, IconTile, type Glyph } from './Icon';
import { Sheet } from './Sheet';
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

/** Choices or actions in a bottom sheet, which closes when one is picked. */
export function MenuSheet({ title, options, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map(option => (
          <Pressable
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
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
