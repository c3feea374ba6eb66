import {
  companyText,
  crewText,
  dotted,
  gateText,
  notSignedOut,
  workOf,
  workText,
  type FirmDay,
} from '@site-records/domain';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import type { LabourSheet } from '../hooks/useLabourDay';

const Line = ({ text, onPress }: { text: string; onPress(): void }) => (
  <Tappable
    role="button"
    onPress={onPress}
    className="min-h-12 flex-row items-center gap-3 py-1 active:opacity-70"
  >
    <Words className="flex-1">{text}</Words>
    <Icon of={Pencil} ink="quiet" size={16} />
  </Tappable>
);

/** One firm's people, hours and work on a day. */
export function FirmCard({
  firm,
  open,
}: {
  firm: FirmDay;
  open(sheet: LabourSheet): void;
}) {
  const name = companyText(firm.name);
  const people = notSignedOut(firm);
  return (
    <Card className="px-4 py-2">
      <View className="min-h-12 flex-row items-center gap-2 py-1">
        <View className="flex-1 gap-0.5">
          <Words kind="strong">{name}</Words>
          {firm.people.length > 0 && (
            <Words kind="small" ink="quiet">
              {gateText(firm)}
            </Words>
          )}
        </View>
        {people.length > 0 && (
          <Tappable
            role="button"
            aria-label={`Set time for ${name}`}
            onPress={() => open({ is: 'signOut', people })}
            className="min-h-12 justify-center active:opacity-70"
          >
            <Pill tone="hold" icon={Clock} label="Set time" />
          </Tappable>
        )}
      </View>
      {firm.crews.map(crew => (
        <Line
          key={crew.id}
          text={dotted(crewText(crew), crew.work)}
          onPress={() => open({ is: 'crew', id: crew.id })}
        />
      ))}
      {firm.work.map(row => (
        <Line
          key={row.id}
          text={workText(row)}
          onPress={() => open({ is: 'work', id: row.id })}
        />
      ))}
      {!!firm.name && workOf(firm).length === 0 && (
        <Button
          kind="link"
          label="Add work done"
          spoken={`Add work done by ${name}`}
          className="self-start"
          onPress={() => open({ is: 'work', firm: firm.name })}
        />
      )}
    </Card>
  );
}
