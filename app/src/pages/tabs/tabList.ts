import {
  diaryDayType,
  isStaff,
  itpTemplateType,
  may,
  type Actor,
} from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building-2';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '../../components/Icon';
import type { TabName } from '../../navigation/routes';

const tab = (
  name: TabName,
  title: string,
  icon: Glyph,
  isFor: (actor: Actor) => boolean = () => true,
) => ({ name, title, icon, isFor });

export const TABS = [
  tab('DefectsTab', 'My defects', Wrench, actor => !isStaff(actor)),
  tab('ProjectsTab', 'Projects', Building),
  tab('TodayTab', 'Today', ListTodo),
  tab('DiaryTab', 'Diary', BookOpen, actor => may(actor, 'read', diaryDayType)),
  tab('TemplatesTab', 'Templates', ListChecks, actor =>
    may(actor, 'edit', itpTemplateType),
  ),
  tab('AccountTab', 'Account', CircleUser),
];

/** The app opens on the first. */
export const tabsFor = (actor: Actor) => TABS.filter(one => one.isFor(actor));
