import { OUTCOMES, type ItemOutcome } from '@site-records/domain';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SOLID } from '../../../components/tones';
import { Words } from '../../../components/Words';
import { OUTCOME_LOOKS } from './outcomeLooks';

interface Props {
  itemNumber: string;
  outcome: ItemOutcome | null;
  /** Tapping the chosen outcome again clears it. */
  onChange(outcome: ItemOutcome | null): void;
}

export function OutcomeButtons({ itemNumber, outcome, onChange }: Props) {
  return (
    <View
      role="radiogroup"
      aria-label={`Outcome of ${itemNumber}`}
      className="min-w-[168px] flex-1 flex-row gap-1.5"
    >
      {(Object.keys(OUTCOMES) as ItemOutcome[]).map(one => {
        const { label, tone, icon } = OUTCOME_LOOKS[one];
        const chosen = one === outcome;
        return (
          <Pressable
            key={one}
            role="radio"
            aria-label={`${label} ${itemNumber}`}
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : one)}
            className={`min-h-12 flex-1 flex-row items-center justify-center gap-0.5 rounded-xl active:opacity-70 ${
              chosen ? SOLID[tone] : 'border border-border bg-card'
            }`}
          >
            {chosen && icon && <Icon of={icon} ink="on-solid" size={15} />}
            <Words kind="label" ink={chosen ? 'on-solid' : 'foreground'}>
              {label}
            </Words>
          </Pressable>
        );
      })}
    </View>
  );
}
