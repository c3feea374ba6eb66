import {
  dotted,
  itemNotes,
  pointText,
  tableLimits,
  type ChecklistItem,
} from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';

/** About four lines of a phone. */
const MOST_UNFOLDED = { characters: 180, lines: 4 };

const FOLDED_LINES = 2;

interface Props {
  item: ChecklistItem;
  kind: 'small' | 'caption';
  /** Like the limits and the points, it is never folded away. */
  needs?: string | false;
}

/** What the plan says of an item: its criteria and notes, which fold when they are long, its limits and each party's part. */
export function ItemGuidance({ item, kind, needs }: Props) {
  const [unfolded, setUnfolded] = useState(false);
  const text = [dotted(item.criteria, item.reference), ...itemNotes(item)]
    .filter(Boolean)
    .join('\n');
  const long =
    text.length > MOST_UNFOLDED.characters ||
    text.split('\n').length > MOST_UNFOLDED.lines;
  const shown = [
    !long && text,
    ...(item.table ? tableLimits(item.table) : []),
    needs,
  ]
    .filter(Boolean)
    .join(item.table || text.includes('\n') ? '\n' : ' · ');
  return (
    <>
      {long && (
        <Tappable
          role="button"
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="min-h-12 active:opacity-70"
        >
          <Words
            kind={kind}
            ink="quiet"
            numberOfLines={unfolded ? undefined : FOLDED_LINES}
          >
            {text}
          </Words>
          <Words kind="label" ink="primary-ink">
            {unfolded ? 'Show less' : 'Show all'}
          </Words>
        </Tappable>
      )}
      {!!shown && (
        <Words kind={kind} ink="quiet">
          {shown}
        </Words>
      )}
      {item.points && (
        <View className="flex-row flex-wrap gap-x-3">
          {item.points.map((point, index) => (
            <Words
              key={index}
              kind={point.codes.includes('H') ? 'tag' : 'caption'}
              ink={point.codes.includes('H') ? 'hold-ink' : 'quiet'}
              className="max-w-full"
            >
              {pointText(point)}
            </Words>
          ))}
        </View>
      )}
    </>
  );
}
