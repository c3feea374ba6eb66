import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  may,
  isStaff,
  diaryDayType,
  itpTemplateType,
  type Actor,
} from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building-2';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wrench from 'lucide-react-native/icons/wrench';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Glyph } from '../../components/Icon';
import { guarded } from '../../components/ScreenGuard';
import { Tappable } from '../../components/Tappable';
import { useLook } from '../../hooks/useLook';
import { useActor } from '../../hooks/useRecords';
import type { TabName } from '../../navigation/routes';
import { screensIn } from '../features';

const Tabs = createBottomTabNavigator();

// Any lower, and the labels clip.
const BAR_HEIGHT = 58;

function tab(
  name: TabName,
  title: string,
  Drawn: Glyph,
  isFor: (actor: Actor) => boolean = () => true,
) {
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
    <Drawn color={color} size={24} />
  );
  return {
    name,
    isFor,
    component: TabStack,
    options: { title, tabBarIcon, tabBarAccessibilityLabel: title },
  };
}

/** The app opens on the first tab that the member's role is shown. */
export const TABS = [
  tab('DefectsTab', 'My defects', Wrench, actor => !isStaff(actor)),
  tab('ProjectsTab', 'Projects', Building),
  tab('DiaryTab', 'Diary', BookOpen, actor => may(actor, 'read', diaryDayType)),
  tab('TemplatesTab', 'Templates', ListChecks, actor =>
    may(actor, 'edit', itpTemplateType),
  ),
  tab('AccountTab', 'Account', CircleUser),
];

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
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarButton,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colours.quiet,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarLabelStyle: {
          fontFamily: 'Inter',
          fontSize: 12,
          fontWeight: '500',
        },
      }}
    >
      {TABS.filter(({ isFor }) => isFor(actor)).map(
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
  );
}
