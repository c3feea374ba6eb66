import {
  counted,
  ncrsOpen,
  ncrType,
  readResultsAwaited,
  resultsDue,
  testResultType,
  type ItpSummary,
  type Ncr,
  type TestResult,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { LocalRecords } from '../../infrastructure/records/localRecords';
import type { Feature } from '../../navigation/feature';
import { EnterResultsScreen } from './screens/EnterResultsScreen';
import {
  EditNcrScreen,
  NcrActionScreen,
  NewNcrScreen,
} from './screens/NcrFormScreens';
import { NcrListScreen } from './screens/NcrListScreen';
import { NcrScreen } from './screens/NcrScreen';
import { TestResultListScreen } from './screens/TestResultListScreen';
import {
  CorrectResultScreen,
  TestResultScreen,
} from './screens/TestResultScreens';

declare module '../../navigation/routes' {
  interface Routes {
    TestResults: { projectId: string };
    EnterResults: { projectId: string; itpId?: string; all?: 'yes' };
    TestResult: { resultId: string };
    CorrectResult: { resultId: string };
    Ncrs: { projectId: string };
    NewNcr: { itpId: string; stageId?: string; itemId?: string };
    Ncr: { ncrId: string };
    EditNcr: { ncrId: string };
    NcrAction: { ncrId: string };
  }
}

async function summariseResults(records: LocalRecords, projectId: string) {
  const lots = await readResultsAwaited(records, projectId);
  const awaited = lots.flatMap(one => one.awaited).length;
  if (awaited > 0) {
    return `${counted(awaited, 'result')} awaited`;
  }
  const signed = await records.count(testResultType, { projectId });
  return signed > 0 ? counted(signed, 'result') : '';
}

async function summariseNcrs(records: LocalRecords, projectId: string) {
  const any = await records.count(ncrType, { projectId, withdrawn: 'also' });
  const open = await records.count(ncrType, { by: { openIn: projectId } });
  return any > 0 ? counted(open, 'open NCR') : '';
}

/** What follows a lot's inspection: results that come later, and NCRs. */
export const resultsFeature: Feature = {
  screens: [
    {
      name: 'TestResults',
      component: TestResultListScreen,
      path: 'projects/:projectId/results',
      title: 'Test results',
    },
    {
      name: 'EnterResults',
      component: EnterResultsScreen,
      path: 'projects/:projectId/enter-results',
      title: 'Enter results',
    },
    {
      name: 'TestResult',
      component: TestResultScreen,
      path: 'results/:resultId',
      title: 'Test result',
    },
    {
      name: 'CorrectResult',
      component: CorrectResultScreen,
      path: 'results/:resultId/correct',
      title: 'Correct result',
    },
    {
      name: 'Ncrs',
      component: NcrListScreen,
      path: 'projects/:projectId/ncrs',
      title: 'NCRs',
    },
    {
      name: 'NewNcr',
      component: NewNcrScreen,
      path: 'itps/:itpId/new-ncr',
      title: 'Raise NCR',
    },
    { name: 'Ncr', component: NcrScreen, path: 'ncrs/:ncrId', title: 'NCR' },
    {
      name: 'EditNcr',
      component: EditNcrScreen,
      path: 'ncrs/:ncrId/edit',
      title: 'Edit NCR',
    },
    {
      name: 'NcrAction',
      component: NcrActionScreen,
      path: 'ncrs/:ncrId/action',
      title: 'Action and evidence',
    },
  ],
  sectionLinks: [
    {
      section: 'quality',
      order: 24,
      title: 'Test results',
      icon: FlaskConical,
      to: projectId => ['TestResults', { projectId }],
      summary: summariseResults,
      optional: true,
    },
    {
      section: 'quality',
      order: 25,
      title: 'NCRs',
      icon: OctagonAlert,
      to: projectId => ['Ncrs', { projectId }],
      summary: summariseNcrs,
      optional: true,
    },
  ],
  diaryLooks: {
    testResult: { icon: FlaskConical, tone: 'primary', many: 'test results' },
    testFailed: { icon: FlaskConical, tone: 'fail' },
    ncrRaised: { icon: OctagonAlert, tone: 'fail' },
    ncrDecided: { icon: BadgeCheck, tone: 'hold' },
    ncrClosed: { icon: ShieldCheck, tone: 'pass' },
  },
  today: [
    {
      source: resultsDue,
      icon: FlaskConical,
      tone: 'hold',
      to({ record }) {
        const { projectId, itpId } = record as ItpSummary;
        return ['EnterResults', { projectId, itpId }];
      },
    },
    { source: ncrsOpen, icon: OctagonAlert, tone: 'fail' },
  ],
  opens: {
    testResult: ({ id }: TestResult) => ['TestResult', { resultId: id }],
    ncr: ({ id }: Ncr) => ['Ncr', { ncrId: id }],
  },
};
