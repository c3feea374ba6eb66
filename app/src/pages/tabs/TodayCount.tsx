import { View } from 'react-native';
import { Words } from '../../components/Words';
import { useTodayCount } from '../../features/today';

const MOST = 99;

export function TodayCount({ shown }: { shown: boolean }) {
  const count = useTodayCount(shown);
  return (
    count > 0 && (
      <View
        testID="today-count"
        className="min-w-5 items-center rounded-full bg-primary px-1.5"
      >
        <Words
          kind="tag"
          ink="on-solid"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {count > MOST ? `${MOST}+` : count}
        </Words>
      </View>
    )
  );
}
