import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';

/** Who has signed a stage and who has still to, as `SignOffRow`s in the order that they sign. */
export function SignOffList({
  flagged,
  children,
}: {
  flagged?: boolean;
  children: ReactNode;
}) {
  return (
    <>
      <SectionLabel text="Sign-off" />
      <Card testID="sign-off" flagged={flagged} className="px-4 py-1">
        {/* Each row has a line above it, and this hides the first. */}
        <View className="overflow-hidden">
          <View className="-mt-px">{children}</View>
        </View>
      </Card>
    </>
  );
}
