import { DIARY_REPORTS } from '@site-records/domain';
import { Screen } from '../../../components/Screen';
import { useParams } from '../../../navigation/useGo';
import { RangeBar, RangeFields } from '../components/RangeFields';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useToday } from '../hooks/useDays';
import { firstOfMonth } from '../hooks/useMonth';
import { useShareDiary } from '../hooks/useShareDiary';

function DiaryReport({ project, onBack }: ProjectProps) {
  const today = useToday(project.timeZone);
  const asked = useParams<'DiaryReport'>().report;
  const view = useShareDiary({
    projectId: project.id,
    date: today,
    today,
    initial: {
      report: asked === 'delays' ? asked : 'diary',
      first: firstOfMonth(today),
    },
  });
  return (
    <Screen
      title={DIARY_REPORTS[view.form.values.report].title}
      subtitle={project.name}
      onBack={onBack}
      bar={<RangeBar {...view} />}
    >
      <RangeFields {...view} />
    </Screen>
  );
}

export const DiaryReportScreen = forProject(DiaryReport);
