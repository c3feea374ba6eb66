import type { Fix, Hint } from '@site-records/domain';
import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type Glyph } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';

const FIXES: Record<Fix['is'], [Glyph, string]> = {
  delay: [Clock, 'Log delay'],
  signOut: [LogOut, 'Set time'],
  work: [HardHat, 'Add work'],
  countedTwice: [Users, 'Check'],
};

interface Props {
  hints: readonly Hint[];
  onFix(fix: Fix): void;
}

/** What the records suggest is missing. With nothing to say it shows nothing. */
export function WorthALook({ hints, onFix }: Props) {
  return (
    hints.length > 0 && (
      <>
        <SectionLabel text="Worth a look" count={hints.length} />
        <Card className="px-3 py-1">
          {hints.map(({ key, title, detail, fix }, index) => {
            const [icon, action] = FIXES[fix.is];
            return (
              <Tappable
                key={key}
                role="button"
                onPress={() => onFix(fix)}
                className={`min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70 ${index > 0 ? 'border-t border-border' : ''}`}
              >
                <Icon of={icon} ink="hold" />
                <View className="flex-1">
                  <Words kind="label">{title}</Words>
                  <Words kind="small" ink="quiet" numberOfLines={1}>
                    {detail}
                  </Words>
                </View>
                <Words kind="label" ink="primary-ink">
                  {action}
                </Words>
              </Tappable>
            );
          })}
        </Card>
      </>
    )
  );
}
