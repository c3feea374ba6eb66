import { accountFeature } from '../features/account';
import { claimsFeature } from '../features/claims';
import { defectsFeature } from '../features/defects';
import { diaryFeature } from '../features/diary';
import { drawingsFeature } from '../features/drawings';
import { exportFeature } from '../features/export';
import { formsFeature } from '../features/forms';
import { incidentsFeature } from '../features/incidents';
import { inductionsFeature } from '../features/inductions';
import { itpFeature, requestsFeature, resultsFeature } from '../features/itp';
import { locationsFeature } from '../features/locations';
import { observationsFeature } from '../features/observations';
import { permitsFeature } from '../features/permits';
import { photosFeature } from '../features/photos';
import { projectsFeature } from '../features/projects';
import { reportsFeature } from '../features/reports';
import { restoresFeature } from '../features/restores';
import { rfisFeature } from '../features/rfis';
import { sendingFeature } from '../features/sending';
import { swmsFeature } from '../features/swms';
import { syncFeature } from '../features/sync';
import { teamFeature } from '../features/team';
import { templatesFeature } from '../features/templates';
import { todayFeature } from '../features/today';
import { viewerFeature } from '../features/viewer';
import { walksFeature } from '../features/walks';
import type { Feature } from '../navigation/feature';
import type { TabName } from '../navigation/routes';

export const FEATURES: readonly Feature[] = [
  accountFeature,
  claimsFeature,
  defectsFeature,
  diaryFeature,
  drawingsFeature,
  exportFeature,
  formsFeature,
  incidentsFeature,
  inductionsFeature,
  itpFeature,
  requestsFeature,
  locationsFeature,
  observationsFeature,
  permitsFeature,
  photosFeature,
  projectsFeature,
  reportsFeature,
  restoresFeature,
  resultsFeature,
  rfisFeature,
  sendingFeature,
  swmsFeature,
  syncFeature,
  teamFeature,
  templatesFeature,
  todayFeature,
  viewerFeature,
  walksFeature,
];

/** The screens of one tab's stack or, with no tab, those that cover the tabs. */
export const screensIn = (tab?: TabName) =>
  FEATURES.flatMap(feature => feature.screens).filter(
    screen => screen.tab === tab,
  );

export const screenNamed = (name: string | undefined) =>
  FEATURES.flatMap(feature => feature.screens).find(one => one.name === name);

const SECTION_SCREENS = FEATURES.flatMap(one => one.sectionLinks ?? []).map(
  link => link.to('')[0],
);

/** How a screen stands in a wide window. */
export const placeOf = (name: string | undefined) =>
  screenNamed(name)?.wide ??
  (SECTION_SCREENS.some(one => one === name) ? 'list' : undefined);
