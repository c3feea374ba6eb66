import {
  StackActions,
  useNavigation,
  type Route,
} from '@react-navigation/native';
import {
  companyType,
  isListedProject,
  projectType,
  sameValue,
} from '@site-records/domain';
import House from 'lucide-react-native/icons/house';
import { useEffect } from 'react';
import type { Glyph } from '../../components/Icon';
import { useSections } from '../../features/projects';
import { tellError } from '../../hooks/useAction';
import { useActor, useRecord } from '../../hooks/useRecords';
import { useLastProjectId } from '../../hooks/useSetting';
import { offeredTo, useFeatures } from '../../navigation/feature';
import type { Destination, TabName } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { screenNamed, screensIn } from '../features';
import { tabsFor } from '../tabs/tabList';

export interface SidebarLink {
  title: string;
  icon: Glyph;
  to: Destination;
}

export interface SidebarProps {
  routes: readonly Route<string>[];
  tab: TabName | undefined;
}

type Nested = Partial<Route<string>> & {
  state?: { index?: number; routes: readonly Nested[] };
};

/** The screen that is in front within the tabs. A navigator tells its parent nothing until it has moved. */
function inFront(route: Nested): Nested {
  const { routes = [], index = routes.length - 1 } = route.state ?? {};
  const inner = routes[index];
  return inner ? inFront(inner) : route;
}

const projectNamedBy = ({ params }: Nested) =>
  (params as { projectId?: string } | undefined)?.projectId;

/** These sections' links are listed one by one, since the office lives in them. */
const SPREAD = ['quality', 'diary'];

export function useSidebar({ routes, tab }: SidebarProps) {
  const [actor, go, navigation] = [useActor(), useGo(), useNavigation()];
  const stack = routes
    .map(inFront)
    .map(route =>
      screenNamed(route.name) ? route : { name: screensIn(tab)[0]?.name },
    );
  const [lastProjectId, setLastProjectId] = useLastProjectId();
  const named = stack.map(projectNamedBy).filter(Boolean).pop();
  const project = useRecord(projectType, named ?? lastProjectId).data;
  const projectId = project && isListedProject(project) ? project.id : null;
  useEffect(() => {
    if (named && projectId === named) {
      setLastProjectId(named).catch(tellError);
    }
  }, [named, projectId, setLastProjectId]);
  const sections = useSections().filter(one => one.section !== 'team');
  const accountLinks = offeredTo(
    actor,
    useFeatures().flatMap(feature => feature.accountLinks ?? []),
  );

  const tabLinks = (...names: TabName[]): SidebarLink[] =>
    tabsFor(actor)
      .filter(one => names.includes(one.name))
      .map(one => ({
        ...one,
        to: [screensIn(one.name)[0]?.name] as Destination,
      }));

  const projectLinks = (id: string): SidebarLink[] => [
    { title: 'Overview', icon: House, to: ['ProjectHome', { projectId: id }] },
    ...sections.flatMap(({ section, links, title, icon }): SidebarLink[] =>
      SPREAD.includes(section) || links.length === 1
        ? links.map(link => ({ ...link, to: link.to(id) }))
        : [{ title, icon, to: ['ProjectSection', { projectId: id, section }] }],
    ),
  ];

  const groups = [
    { title: '', links: tabLinks('DefectsTab', 'ProjectsTab', 'TodayTab') },
    ...(project && projectId
      ? [{ title: project.name, links: projectLinks(projectId) }]
      : []),
    {
      title: 'Company',
      links: [
        ...tabLinks('TemplatesTab'),
        ...accountLinks.filter(link => link.inSidebar),
        ...tabLinks('AccountTab'),
      ],
    },
  ];

  const isAt = (route: Nested, [name, params = {}]: Destination) =>
    route.name === name &&
    Object.entries(params).every(([key, value]) =>
      sameValue(value, (route.params as Record<string, unknown>)?.[key]),
    );
  const links = groups.flatMap(group => group.links);

  return {
    company: useRecord(companyType, actor.companyId).data?.name,
    groups,
    current: stack
      .map(route => links.find(link => isAt(route, link.to)))
      .filter(Boolean)
      .pop(),
    /** A screen that is open already is gone back to, so that the stack stays short. */
    open(to: Destination) {
      const at = stack.map(route => isAt(route, to)).lastIndexOf(true);
      if (at < 0) {
        go.to(...to);
      } else if (at < stack.length - 1) {
        navigation.dispatch(StackActions.pop(stack.length - 1 - at));
      }
    },
  };
}
