import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import type { SiteRecord } from '@site-records/domain';
import { useMemo, useRef } from 'react';
import { useFeatures } from './feature';
import { usePane, type Pane } from './panes';
import type { Destination, RouteName, Routes } from './routes';

export const useParams = <Name extends RouteName>() =>
  (useRoute().params ?? {}) as NonNullable<Routes[Name]>;

/**
 * Moves between screens by name, wherever they are in the tabs and stacks.
 * A screen that the user has left moves nothing, so a save that ends after Back leaves them where they are.
 */
export function useGo() {
  const navigation = useNavigation();
  const features = useFeatures();
  // Read when it is needed, so that a list's rows are not drawn again for each record that opens.
  const pane = useRef<Pane>({});
  pane.current = usePane();
  return useMemo(() => {
    const screens = features.flatMap(feature => feature.screens);

    const move = (action: NavigationAction) => {
      // A list moves from where it stands, so the record beside it gives way.
      pane.current.record?.close();
      if (navigation.isFocused()) {
        navigation.dispatch(action);
      }
    };

    function to(...[name, params]: Destination): void {
      const tab = screens.find(screen => screen.name === name)?.tab;
      const inTab = { screen: name, params, initial: false, pop: true };
      move(
        tab
          ? CommonActions.navigate(
              'Tabs',
              { screen: tab, params: inTab },
              { pop: true },
            )
          : StackActions.push(name, params),
      );
    }

    return {
      to,
      /** In place of this screen, which covers the tabs. */
      instead(...destination: Destination): void {
        const [name, params] = destination;
        if (screens.find(screen => screen.name === name)?.tab) {
          to(...destination);
        } else {
          move(StackActions.replace(name, params));
        }
      },
      back: () => move(CommonActions.goBack()),
      /** Changes this screen's own parameters. */
      change: (params: object) =>
        navigation.dispatch(CommonActions.setParams(params)),
      /** Whether records of this table have a screen. */
      opens: (table: string) => features.some(one => one.opens?.[table]),
      toRecord(table: string, record: SiteRecord): void {
        const open = features.find(feature => feature.opens?.[table])?.opens?.[
          table
        ];
        if (open) {
          to(...open(record));
        }
      },
    };
  }, [navigation, features]);
}
