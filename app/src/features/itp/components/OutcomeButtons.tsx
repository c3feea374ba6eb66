import { OUTCOMES, type ItemOutcome } from '@site-records/domain';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { SOLID } from '../../../components/tones';
import { Words } from '../../../components/Words';
import { OUTCOME_LOOKS } from './outcomeLooks';

interface Props {
  itemNumber: string;
  outcome: ItemOutcome | null;
  suggestFail: boolean;
  /** Tapping the chosen outcome again clears it. */
  onChange(outcome: ItemOutcome | null): void;
}

export function OutcomeButtons({
  itemNumber,
  outcome,
  suggestFail,
  onChange,
}: Props) {
  return (
    <View
      role="radiogroup"
      aria-label={`Outcome of ${itemNumber}`}
      className="min-w-[168px] flex-1 flex-row gap-1"
    >
      {(Object.keys(OUTCOMES) as ItemOutcome[]).map(one => {
        const { label, tone, icon } = OUTCOME_LOOKS[one];
        const chosen = one === outcome;
        const suggested = suggestFail && one === 'fail';
        const resting = suggested
          ? 'border-2 border-fail bg-fail/10'
          : 'border border-border bg-card';
        return (
          <Tappable
            key={one}
            role="radio"
            aria-label={`${label} ${itemNumber}`}
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : one)}
            className={`min-h-12 flex-1 flex-row items-center justify-center gap-0.5 rounded-xl active:opacity-70 ${
              chosen ? SOLID[tone] : resting
            }`}
          >
            {chosen && icon && <Icon of={icon} ink="on-solid" size={14} />}
            <Words kind="label" ink={chosen ? 'on-solid' : 'foreground'}>
              {label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}
