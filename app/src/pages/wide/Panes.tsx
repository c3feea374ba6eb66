import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useHandedOver } from '../../hooks/messageHosts';
import { useActor } from '../../hooks/useRecords';
import { PaneContext, useWide, type Pane } from '../../navigation/panes';
import { placeOf, screensIn } from '../features';
import { tabsFor } from '../tabs/tabList';
import { arrange, SIDEBAR_WIDTH } from './arrange';
import { COVERED, usePaneKeys } from './paneHabits';
import { Sidebar } from './Sidebar';

interface Props {
  state: StackNavigationState<ParamListBase>;
  navigation: NavigationHelpers<ParamListBase>;
  descriptors: Record<string, { render(): ReactNode }>;
}

interface PaneProps extends Pane {
  left: number;
  covered: boolean;
  aside: boolean;
  children: ReactNode;
}

function PaneView({ left, covered, aside, children, ...pane }: PaneProps) {
  const { width, record, closes } = pane;
  const value = useMemo(
    () => ({ width, record, closes }),
    [width, record, closes],
  );
  return (
    <View
      testID={aside ? 'record-pane' : undefined}
      aria-hidden={covered}
      className={`absolute inset-y-0 ${aside ? 'border-l border-border' : ''}`}
      style={[{ left, width }, covered && COVERED]}
    >
      <PaneContext value={value}>{children}</PaneContext>
    </View>
  );
}

/**
 * Draws the stack on tablets and in browsers. A screen keeps its place in the tree at every width, so resizing
 * loses nothing. While the device is in an outsider's hands, their screen is all that shows.
 */
export function Panes({ state, navigation, descriptors }: Props) {
  const { width } = useWindowDimensions();
  const handedOver = useHandedOver();
  const wide = useWide() && !handedOver;
  const tabs = tabsFor(useActor());
  const { routes } = state;
  const top = routes.length - 1;
  const tabName = routes[0] && getFocusedRouteNameFromRoute(routes[0]);
  const tab = (tabs.find(one => one.name === tabName) ?? tabs[0])?.name;
  const { list, listWidth, topWidth } = wide
    ? arrange(
        routes.map(({ name }) =>
          placeOf(name === 'Tabs' ? screensIn(tab)[0]?.name : name),
        ),
        width,
      )
    : { list: -1, listWidth: 0, topWidth: width };
  const opened = list < 0 ? undefined : routes[list + 1];
  const record = useMemo(
    () =>
      opened && {
        key: opened.key,
        params: opened.params,
        close: () => navigation.dispatch(StackActions.pop(top - list)),
      },
    [navigation, opened, top, list],
  );
  usePaneKeys(record && routes[top]?.key, navigation.goBack);
  const left = wide ? SIDEBAR_WIDTH : 0;
  return (
    <View className="flex-1 bg-background">
      {wide && <Sidebar routes={routes} tab={tab} />}
      {routes.map(({ key }, index) => (
        <PaneView
          key={key}
          left={index === top ? left + listWidth : left}
          width={
            index === top ? topWidth : index === list ? listWidth : width - left
          }
          covered={index !== top && index !== list}
          aside={!!record && index === top}
          record={index === list ? record : undefined}
          closes={!!record && index === list + 1}
        >
          {descriptors[key]?.render()}
        </PaneView>
      ))}
    </View>
  );
}
