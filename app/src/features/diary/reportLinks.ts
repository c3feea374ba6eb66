import { DIARY_REPORTS } from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReportLink } from '../../navigation/feature';

export const DIARY_REPORT_LINKS: ReportLink[] = [
  {
    title: DIARY_REPORTS.diary.title,
    detail: 'A day, a week or a month, with its photos',
    icon: BookOpen,
    order: 20,
    to: projectId => ['DiaryReport', { projectId }],
  },
  {
    title: DIARY_REPORTS.labour.title,
    detail: 'Hours by firm and day',
    icon: Users,
    order: 30,
    to: projectId => ['LabourReport', { projectId }],
  },
  {
    title: DIARY_REPORTS.delays.title,
    detail: 'Hours lost by cause, with the evidence',
    icon: Clock,
    order: 40,
    to: projectId => ['DiaryReport', { projectId, report: 'delays' }],
  },
];
