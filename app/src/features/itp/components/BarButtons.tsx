import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';

type Action = ComponentProps<typeof Button>;

/** A bottom bar's main action, with a lesser one beside it. */
export function BarButtons({
  lesser,
  main,
}: {
  lesser?: Action | false;
  main: Action;
}) {
  return (
    <View className="flex-row gap-2">
      {lesser && <Button kind="plain" className="flex-1" {...lesser} />}
      <Button className="flex-1" {...main} />
    </View>
  );
}
