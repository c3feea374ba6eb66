import {
  dotted,
  siteAttendanceType,
  siteClock,
  siteDate,
  type Project,
  type SiteAttendance,
} from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Folded, FoldedWithdrawn } from '../../../components/Folded';
import {
  WithdrawButton,
  WithdrawnNotice,
} from '../../../components/records/Withdrawal';
import { Words } from '../../../components/Words';
import { useRecordList } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';

interface Props {
  project: Project;
  date: string;
  visits: readonly SiteAttendance[];
}

/** Withdraws a sign-in that never happened, such as from scanning the wrong pass, and lists those that were. */
export function MistakenVisits({ project, date, visits }: Props) {
  const { id: projectId, timeZone } = project;
  const withdrawn = (
    useRecordList(siteAttendanceType, { projectId, withdrawn: 'only' }).data ??
    []
  ).filter(({ signInAt }) => siteDate(signInAt, timeZone) === date);
  const card = (visit: SiteAttendance) => {
    const name = dotted(visit.personName, siteClock(visit.signInAt, timeZone));
    const own = {
      type: siteAttendanceType,
      record: visit as Seen<SiteAttendance>,
    };
    return (
      <Card key={visit.id} className="gap-2 px-4 py-2">
        <View className="min-h-12 flex-row items-center">
          <Words className="flex-1">{name}</Words>
          <WithdrawButton {...own} named={name} />
        </View>
        <WithdrawnNotice {...own} />
      </Card>
    );
  };
  return (
    <>
      {visits.length > 0 && (
        <Folded labels={['Signed in by mistake?', 'Hide sign-ins']}>
          {visits.map(card)}
        </Folded>
      )}
      <FoldedWithdrawn count={withdrawn.length}>
        {withdrawn.map(card)}
      </FoldedWithdrawn>
    </>
  );
}
