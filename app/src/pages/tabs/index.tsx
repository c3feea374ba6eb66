import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guarded } from '../../components/ScreenGuard';
import { Tappable } from '../../components/Tappable';
import { useLook } from '../../hooks/useLook';
import { useActor } from '../../hooks/useRecords';
import { useWide } from '../../navigation/panes';
import { screensIn } from '../features';
import { TABS } from './tabList';
import { TodayCount } from './TodayCount';

const Tabs = createBottomTabNavigator();

// Any lower, and the labels clip.
const BAR_HEIGHT = 58;

/** Within the bar, focus is that of each button's own tab. */
const TabsInFront = createContext(true);

const TodayBadge = () => (
  <View className="absolute -top-1 left-4 w-10 items-start">
    <TodayCount shown={useContext(TabsInFront)} />
  </View>
);

function tabScreen({ name, title, icon: Drawn, isFor }: (typeof TABS)[number]) {
  const Stack = createNativeStackNavigator();
  const TabStack = () => (
    <Stack.Navigator
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      {screensIn(name).map(screen => (
        <Stack.Screen
          key={screen.name}
          name={screen.name}
          component={screen.component}
          options={{ title: screen.title }}
        />
      ))}
    </Stack.Navigator>
  );
  const tabBarIcon = ({ color }: { color: string }) => (
    <View>
      <Drawn color={color} size={24} />
      {name === 'TodayTab' && <TodayBadge />}
    </View>
  );
  return {
    name,
    isFor,
    component: TabStack,
    // Today is named by what it shows, its count included.
    options: {
      title,
      tabBarIcon,
      tabBarAccessibilityLabel: name === 'TodayTab' ? undefined : title,
    },
  };
}

const TAB_SCREENS = TABS.map(tabScreen);

const noBar = () => null;

/** The tabs come under the finger when a form that covered them is saved. */
const tabBarButton = (props: BottomTabBarButtonProps) => (
  <Tappable
    role={props.role}
    aria-label={props['aria-label']}
    aria-selected={props['aria-selected']}
    accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
    accessibilityShowsLargeContentViewer
    style={props.style}
    onPress={props.onPress as () => void}
  >
    {props.children}
  </Tappable>
);

export function MainTabs() {
  const actor = useActor();
  const { colours } = useLook();
  const { bottom } = useSafeAreaInsets();
  return (
    <TabsInFront value={useIsFocused()}>
      <Tabs.Navigator
        // A browser's Back goes to the page that was last seen.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        tabBar={useWide() ? noBar : undefined}
        screenOptions={{
          headerShown: false,
          tabBarButton,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarInactiveTintColor: colours.quiet,
          tabBarStyle: { height: BAR_HEIGHT + bottom },
          tabBarLabelStyle: {
            fontFamily: 'Inter',
            fontSize: 12,
            fontWeight: '500',
          },
        }}
      >
        {TAB_SCREENS.filter(({ isFor }) => isFor(actor)).map(
          ({ name, component, options }) => (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={options}
            />
          ),
        )}
      </Tabs.Navigator>
    </TabsInFront>
  );
}
