import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { syncWording } from '../../components/SyncBanner';
import { Tappable } from '../../components/Tappable';
import { FIXED_TEXT_SCALE, MostTextScale } from '../../components/textScale';
import { TINT } from '../../components/tones';
import { Words } from '../../components/Words';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { TodayCount } from '../tabs/TodayCount';
import { SIDEBAR_WIDTH } from './arrange';
import { useSidebar, type SidebarLink, type SidebarProps } from './useSidebar';

interface LinkProps {
  link: SidebarLink;
  current: boolean;
  onPress(): void;
}

function Link({ link, current, onPress }: LinkProps) {
  const ink = current ? 'primary-ink' : 'foreground';
  return (
    <Tappable
      role="button"
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 active:opacity-70 ${current ? TINT.primary : ''}`}
    >
      <Icon of={link.icon} ink={ink} />
      <Words
        kind={current ? 'strong' : 'body'}
        ink={ink}
        numberOfLines={1}
        className="flex-1"
      >
        {link.title}
      </Words>
      {link.to[0] === 'Today' && <TodayCount shown />}
    </Tappable>
  );
}

const SyncState = ({ onPress }: { onPress(): void }) => (
  <Notice {...syncWording(useSyncStatus())} onPress={onPress} />
);

/** Takes the place of the tabs in a wide window. */
export function Sidebar(props: SidebarProps) {
  const { company, groups, current, open } = useSidebar(props);
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="flex-1 border-r border-border bg-card"
      style={{
        width: SIDEBAR_WIDTH,
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
      }}
    >
      <MostTextScale value={FIXED_TEXT_SCALE}>
        <Words kind="heading" numberOfLines={2} className="px-6 pb-2 pt-6">
          {company}
        </Words>
        <ScrollView contentContainerClassName="px-3">
          {groups.map(({ title, links }, index) => (
            <View key={index}>
              {!!title && (
                <Words
                  kind="tag"
                  ink="quiet"
                  numberOfLines={2}
                  className="px-3 pb-1 pt-4"
                >
                  {title}
                </Words>
              )}
              {links.map(link => (
                <Link
                  key={link.title}
                  link={link}
                  current={link === current}
                  onPress={() => open(link.to)}
                />
              ))}
            </View>
          ))}
        </ScrollView>
        <View className="p-3">
          <SyncState onPress={() => open(['SyncQueue'])} />
        </View>
      </MostTextScale>
    </View>
  );
}
