import type { DescribedDifference } from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { ValuesInWords } from '../ValuesInWords';
import { Words } from '../Words';

/** One changed value: its name, what it was and what it became. */
function EditInWords({ title, was, now }: DescribedDifference) {
  return (
    <View className="gap-1">
      <Words kind="label">{title}</Words>
      {was && <ValuesInWords lead="Was" quiet {...was} />}
      {now && <ValuesInWords lead={was ? 'Now' : undefined} {...now} />}
    </View>
  );
}

const SHOWN_AT_FIRST = 5;

/** The first few of some changed values, with a way to see the rest. */
export function EditsInWords({
  changes,
}: {
  changes: readonly DescribedDifference[];
}) {
  const [all, setAll] = useState(false);
  const shown = all ? changes : changes.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((change, index) => (
        <EditInWords key={index} {...change} />
      ))}
      {shown.length < changes.length && (
        <Button
          kind="link"
          label={`Show all ${changes.length} changes`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}
