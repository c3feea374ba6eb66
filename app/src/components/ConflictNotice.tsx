import type { ConflictSide } from '@site-records/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConflicts } from '../hooks/useConflicts';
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

/** A record's unsettled conflicts, each with both values and one tap to settle it. With none it shows nothing. */
export function ConflictNotice({ recordId }: { recordId: string }) {
  const { conflicts, keep, restore } = useConflicts(recordId);
  return conflicts.map(shown => {
    const { conflict, title, explanation, standing, other, restorable } = shown;
    return (
      <Card key={conflict.id} flagged testID="conflict">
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
            {restorable && (
              <Button
                kind="plain"
                label="Keep this"
                onPress={() => keep(shown)}
              />
            )}
          </Side>
        )}
        <Side side={other}>
          {restorable && (
            <Button
              kind="plain"
              label="Use this instead"
              onPress={() => restore(shown)}
            />
          )}
        </Side>
        {!restorable && (
          <Button
            kind="plain"
            label="Mark as reviewed"
            onPress={() => keep(shown)}
          />
        )}
      </Card>
    );
  });
}
