import {
  daysToSign,
  LOGGED_TYPES,
  type DiaryDay,
  type DiarySignoff,
  type Delivery,
  type SiteRecord,
  type Spelling,
} from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Camera from 'lucide-react-native/icons/camera';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { Glyph } from '../../components/Icon';
import type { Feature, Addition } from '../../navigation/feature';
import type { Destination } from '../../navigation/routes';
import { summariseToday } from './application/readSiteDay';
import { LOGGABLES, type LoggedTable } from './hooks/loggables';
import { DIARY_REPORT_LINKS } from './reportLinks';
import { DiaryReportScreen } from './screens/DiaryReportScreen';
import { DiarySearchScreen } from './screens/DiarySearchScreen';
import { LabourDayScreen } from './screens/LabourDayScreen';
import { LabourReportScreen } from './screens/LabourReportScreen';
import { NameListScreen } from './screens/NameListScreen';
import { CorrectScreen, LoggedScreen } from './screens/LoggedScreens';
import { LogScreen } from './screens/LogScreen';
import { DiaryDayScreen, DiaryTabScreen } from './screens/SiteDayScreen';
import { UnsignedDaysScreen } from './screens/UnsignedDaysScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** Today, for the project last opened, unless told otherwise. */
    Diary: { projectId?: string; date?: string } | undefined;
    /** `entry` is the key of a line to bring into view. */
    DiaryDay: { projectId: string; date?: string; entry?: string };
    DiarySearch: { projectId: string };
    LabourDay: { projectId: string; date?: string };
    /** It starts at the month that holds `date`. */
    LabourReport: { projectId: string; date?: string };
    DiaryReport: { projectId: string; report?: 'delays' };
    NameList: { projectId: string };
    UnsignedDays: { projectId: string };
    LogOnSite: { projectId: string; table: string; date?: string };
    LoggedOnSite: { table: string; recordId: string };
    CorrectLogged: { table: string; recordId: string };
  }
}

const logging = (table: LoggedTable, icon: Glyph, order: number): Addition => ({
  order,
  icon,
  title: LOGGABLES[table].action,
  to: (projectId, date) => ['LogOnSite', { projectId, table, date }],
});

const openDay = ({ projectId, date }: DiaryDay | DiarySignoff): Destination => [
  'DiaryDay',
  { projectId, date },
];

export const diaryFeature: Feature = {
  screens: [
    {
      name: 'Diary',
      component: DiaryTabScreen,
      path: 'diary',
      title: 'Diary',
      tab: 'DiaryTab',
    },
    {
      name: 'DiaryDay',
      component: DiaryDayScreen,
      path: 'projects/:projectId/diary',
      title: 'Diary',
      wide: 'list',
    },
    {
      name: 'DiarySearch',
      component: DiarySearchScreen,
      path: 'projects/:projectId/diary/search',
      title: 'Search diary',
      wide: 'list',
    },
    {
      name: 'LabourDay',
      component: LabourDayScreen,
      path: 'projects/:projectId/diary/labour',
      title: 'Labour and plant',
    },
    {
      name: 'LabourReport',
      component: LabourReportScreen,
      path: 'projects/:projectId/labour-report',
      title: 'Labour and plant report',
    },
    {
      name: 'DiaryReport',
      component: DiaryReportScreen,
      path: 'projects/:projectId/diary-report',
      title: 'Diary report',
    },
    {
      name: 'NameList',
      component: NameListScreen,
      path: 'projects/:projectId/firms',
      title: 'Firms and plant',
    },
    {
      name: 'UnsignedDays',
      component: UnsignedDaysScreen,
      path: 'projects/:projectId/diary/unsigned',
      title: 'Unsigned days',
      wide: 'list',
    },
    {
      name: 'LogOnSite',
      component: LogScreen,
      path: 'projects/:projectId/log/:table',
      title: 'Add to the diary',
    },
    {
      name: 'LoggedOnSite',
      component: LoggedScreen,
      path: 'logged/:table/:recordId',
      title: 'Diary entry',
    },
    {
      name: 'CorrectLogged',
      component: CorrectScreen,
      path: 'logged/:table/:recordId/correct',
      title: 'Correct diary entry',
    },
  ],
  reportLinks: DIARY_REPORT_LINKS,
  sectionLinks: [
    {
      section: 'diary',
      order: 10,
      title: 'Diary',
      icon: BookOpen,
      to: () => ['Diary', {}],
      summary: summariseToday,
    },
  ],
  quickActions: [
    logging('sitePhoto', Camera, 15),
    logging('delivery', Truck, 20),
    logging('delay', Timer, 21),
    logging('siteInstruction', Megaphone, 22),
  ],
  diaryLooks: {
    delivery: { icon: Truck, tone: 'primary', many: 'deliveries' },
    photos: { icon: Camera, tone: 'primary', many: 'sets of photos' },
    delay: { icon: Timer, tone: 'hold' },
    instruction: { icon: Megaphone, tone: 'hold' },
    note: { icon: NotebookPen, tone: 'quiet' },
    weather: { icon: CloudSun, tone: 'quiet' },
    noWork: { icon: CalendarOff, tone: 'quiet' },
    register: { icon: Users, tone: 'quiet' },
    headcount: { icon: Users, tone: 'quiet' },
    crew: { icon: HardHat, tone: 'quiet' },
    work: { icon: Hammer, tone: 'quiet' },
    plant: { icon: Tractor, tone: 'quiet' },
  },
  opens: {
    diaryDay: openDay,
    diarySignoff: openDay,
    spelling: ({ projectId }: Spelling) => ['NameList', { projectId }],
    ...Object.fromEntries(
      LOGGED_TYPES.map(({ table }) => [
        table,
        ({
          id,
          sourceItpId: itpId,
          sourceStageId: stageId,
        }: SiteRecord & Partial<Delivery>): Destination =>
          itpId
            ? ['ItpRun', { itpId, stageId }]
            : ['LoggedOnSite', { table, recordId: id }],
      ]),
    ),
  },
  today: [
    {
      source: daysToSign,
      icon: BookOpen,
      tone: 'primary',
      to: ({ record, date }) => ['DiaryDay', { projectId: record.id, date }],
    },
  ],
};
