import {
  ALL_CODES,
  mergedPoints,
  POINT_CODES,
  type ItemPoint,
  type Party,
  type PointCode,
} from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Labelled } from '../../../components/fields/Labelled';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';

interface Props {
  parties: readonly Party[];
  value: readonly ItemPoint[];
  onChange(points: ItemPoint[]): void;
}

const KEY = ALL_CODES.map(
  code => `${code} ${POINT_CODES[code].toLowerCase()}`,
).join(' · ');

/** Each party's H, W, R and S on an item. It shows nothing in a plan with no parties and no points. */
export function PointsField({ parties, value, onChange }: Props) {
  const [opened] = useState(value);
  const names = [
    ...new Set([
      ...parties.map(party => party.name),
      ...opened
        .map(point => point.party)
        .filter(name => !name || value.some(point => point.party === name)),
    ]),
  ];
  const codesOf = (name: string) =>
    value.find(point => point.party === name)?.codes ?? [];

  function toggle(name: string, code: PointCode) {
    const toggled = (codes: PointCode[]) =>
      codes.includes(code)
        ? codes.filter(one => one !== code)
        : [...codes, code];
    onChange(
      mergedPoints(
        names.map(party => ({
          party,
          codes: party === name ? toggled(codesOf(party)) : codesOf(party),
        })),
      ),
    );
  }

  return names.length === 0 ? null : (
    <Labelled label="Points" hint={KEY}>
      {names.map(name => (
        <View key={name} className="flex-row flex-wrap items-center">
          <Words kind="small" className="min-w-16 flex-1">
            {name || 'Nobody named'}
          </Words>
          <View className="flex-row">
            {ALL_CODES.map(code => {
              const on = codesOf(name).includes(code);
              return (
                <Tappable
                  key={code}
                  role="checkbox"
                  aria-checked={on}
                  aria-label={[name, POINT_CODES[code]]
                    .filter(Boolean)
                    .join(': ')}
                  onPress={() => toggle(name, code)}
                  className="min-h-12 min-w-12 items-center justify-center active:opacity-70"
                >
                  <View
                    className={`min-h-10 min-w-10 items-center justify-center rounded-full ${on ? 'bg-primary' : 'bg-quiet/10'}`}
                  >
                    <Words kind="label" ink={on ? 'on-solid' : 'quiet-ink'}>
                      {code}
                    </Words>
                  </View>
                </Tappable>
              );
            })}
          </View>
        </View>
      ))}
    </Labelled>
  );
}
