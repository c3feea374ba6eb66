import { isStaff, type ConflictSide } from '@site-records/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  useConflicts,
  useSettling,
  type ShownConflict,
} from '../hooks/useConflicts';
import { useMemberNames, useActor } from '../hooks/useRecords';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { ValuesInWords } from './ValuesInWords';
import { Words } from './Words';

function Side({
  side,
  children,
}: {
  side: ConflictSide;
  children?: ReactNode;
}) {
  return (
    <View className="gap-2 rounded-xl bg-muted p-3">
      <Words kind="tag" ink="quiet-ink">
        {side.caption}
      </Words>
      <ValuesInWords {...side} />
      {children}
    </View>
  );
}

/** Both values of one conflict, and one tap to settle it for someone who may. */
export function ConflictCard({ shown }: { shown: ShownConflict }) {
  const { conflict, title, explanation, standing, other } = shown;
  const { maySettle, keep, restore, markSeen } = useSettling(shown);
  const nameOf = useMemberNames();
  const decider = isStaff(useActor()) ? 'An admin' : 'The builder';
  const choosing = maySettle && shown.restorable;
  return (
    <Card flagged testID="conflict">
      <View className="flex-row gap-2">
        <Icon of={TriangleAlert} ink="hold-ink" />
        <View className="flex-1 gap-0.5">
          <Words kind="strong">{title}</Words>
          <Words kind="small" ink="quiet">
            {explanation}
          </Words>
        </View>
      </View>
      {standing && (
        <Side side={standing}>
          {choosing && <Button kind="plain" label="Keep this" onPress={keep} />}
        </Side>
      )}
      <Side side={other}>
        {choosing && (
          <Button
            kind="plain"
            label={standing ? 'Use this instead' : 'Apply this change'}
            onPress={restore}
          />
        )}
      </Side>
      {maySettle && !(choosing && standing) && (
        <Button kind="plain" label="Mark as reviewed" onPress={keep} />
      )}
      {!maySettle && (
        <Words kind="small" ink="quiet">
          {conflict.status === 'settled'
            ? `Settled by ${nameOf(conflict.settledBy) || 'the builder'}.`
            : `${decider} will decide this.`}
        </Words>
      )}
      {!maySettle && markSeen && (
        <Button kind="plain" label="I have seen this" onPress={markSeen} />
      )}
    </Card>
  );
}

/** A record's conflicts. With none it shows nothing. */
export function ConflictNotice({ recordId }: { recordId: string }) {
  return useConflicts(recordId).map(shown => (
    <ConflictCard key={shown.conflict.id} shown={shown} />
  ));
}
