import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, type ComponentProps } from 'react';
import { guarded } from '../components/ScreenGuard';
import { dismissError } from '../hooks/messageHosts';
import { useDevice } from '../hooks/useDevice';
import { useLook } from '../hooks/useLook';
import { FeaturesContext } from '../navigation/feature';
import { CAN_BE_WIDE } from '../navigation/panes';
import type { TabName } from '../navigation/routes';
import { FEATURES, screensIn } from './features';
import { MainTabs } from './tabs';
import { TABS } from './tabs/tabList';
import { Panes } from './wide/Panes';

const Root = createNativeStackNavigator();

const pathsIn = (tab?: TabName) =>
  Object.fromEntries(screensIn(tab).map(({ name, path }) => [name, path]));

const tabPaths = TABS.map(({ name }) => [
  name,
  { initialRouteName: screensIn(name)[0]?.name, screens: pathsIn(name) },
]);

const linking = {
  prefixes: ['siterecords://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabPaths) }, ...pathsIn() },
  },
} as LinkingOptions<ParamListBase>;

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    `${options?.title ?? 'Projects'} · Site Records`,
};

const screenOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take a signature's stroke or a drawing's pan.
  fullScreenGestureEnabled: false,
};

const layout = CAN_BE_WIDE
  ? (stack: ComponentProps<typeof Panes>) => <Panes {...stack} />
  : undefined;

/** Props for the container, so that an error does not follow the user to another screen. */
function useErrorsStayBehind() {
  const ref = useNavigationContainerRef<ParamListBase>();
  const shown = useRef<string>(undefined);
  function onChange() {
    const key = ref.getCurrentRoute()?.key;
    if (key !== shown.current) {
      shown.current = key;
      dismissError();
    }
  }
  return { ref, onReady: onChange, onStateChange: onChange };
}

export function Navigation() {
  const device = useDevice();
  useEffect(() => {
    const stops = FEATURES.map(feature => feature.watch?.(device));
    return () => stops.forEach(stop => stop?.());
  }, [device]);
  const { scheme, colours } = useLook();
  const { primary, background, card, border, foreground: text } = colours;
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, primary, background, card, border, text },
  };
  return (
    <FeaturesContext value={FEATURES}>
      <NavigationContainer
        {...useErrorsStayBehind()}
        linking={linking}
        theme={theme}
        documentTitle={documentTitle}
      >
        <Root.Navigator
          layout={layout}
          screenLayout={guarded}
          screenOptions={screenOptions}
        >
          <Root.Screen name="Tabs" component={MainTabs} />
          {screensIn().map(({ name, component, title }) => (
            <Root.Screen
              key={name}
              name={name}
              component={component}
              options={{ title }}
            />
          ))}
        </Root.Navigator>
      </NavigationContainer>
    </FeaturesContext>
  );
}
