import {
  counted,
  distinctAcknowledgements,
  dotted,
  siteDateTime,
  SWMS_STATUSES,
  swmsType,
  type Swms,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { PdfRow } from '../../../components/media/PdfRow';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import { SectionLabel } from '../../../components/SectionLabel';
import { useByline } from '../../../hooks/useByline';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { WorkerSheet } from '../components/WorkerSheet';
import { useSwms } from '../hooks/useSwms';

const LOOKS = {
  current: { tone: 'pass', icon: CircleCheck },
  clashing: { tone: 'hold', icon: TriangleAlert },
  superseded: { tone: 'fail', icon: TriangleAlert },
} as const;

function Clash({
  swms,
  view,
}: {
  swms: Swms;
  view: ReturnType<typeof useSwms>;
}) {
  const bylineOf = useByline(swms.projectId);
  return (
    <>
      <Notice
        tone="hold"
        text={`This was added without knowledge of another version. ${view.staff ? 'Choose the one' : 'Ask the builder which'} to work from.`}
      />
      {view.rivals.map(rival => (
        <RowCard
          key={rival.id}
          title={`The other: version ${rival.version}`}
          detail={bylineOf(rival.createdBy, rival.createdAt)}
          onPress={() => view.open(rival)}
        />
      ))}
      {view.staff && (
        <Button
          kind="plain"
          label="Make this one current"
          busy={view.choose.busy}
          onPress={view.choose.run}
        />
      )}
    </>
  );
}

function SwmsDetails({ swms }: { swms: Seen<Swms> }) {
  const view = useSwms(swms);
  const { staff, current, earlier, acknowledged, acknowledge, timeZone } = view;
  const superseded = swms.status === 'superseded';
  const bar = (
    <>
      {!acknowledged && (
        <Button
          label="Acknowledge"
          busy={acknowledge.busy}
          onPress={acknowledge.run}
        />
      )}
      {staff && (
        <Button
          kind="plain"
          label="Add a worker's acknowledgement"
          onPress={() => view.setNaming(true)}
        />
      )}
    </>
  );
  return (
    <RecordScreen
      type={swmsType}
      record={swms}
      title={swms.activity}
      pills={
        <>
          <Pill label={SWMS_STATUSES[swms.status]} {...LOOKS[swms.status]} />
          {acknowledged && <Pill label="Acknowledged by you" />}
        </>
      }
      warning={
        view.rivals.length > 0 ? (
          <Clash swms={swms} view={view} />
        ) : (
          superseded &&
          current && (
            <Notice
              tone="fail"
              text={`Do not work from this. Open ${current.status === 'current' ? `version ${current.version}` : 'the later versions'}.`}
              onPress={() => view.open(current)}
            />
          )
        )
      }
      shown={['version']}
      details={<PdfRow id={swms.fileId} title={swmsType.title(swms)} />}
      bar={!superseded && (staff || !acknowledged) && bar}
    >
      {!superseded && staff && (
        <Button
          kind="plain"
          icon={FileUp}
          label="New version"
          onPress={view.addVersion}
        />
      )}
      <SectionLabel
        text="Acknowledgements"
        count={view.acknowledgements.length}
      />
      {view.acknowledgements.map(({ id, name, memberId, at, by }) => (
        <RowCard
          key={id}
          title={name}
          detail={dotted(
            timeZone && siteDateTime(at, timeZone),
            !memberId && `with ${view.nameOf(by)}`,
          )}
        />
      ))}
      {earlier.length > 0 && (
        <SectionLabel text="Superseded" count={earlier.length} />
      )}
      {earlier.map(one => (
        <RowCard
          key={one.id}
          title={`Version ${one.version}`}
          detail={
            staff
              ? counted(
                  distinctAcknowledgements(one.acknowledgements).length,
                  'acknowledgement',
                )
              : undefined
          }
          onPress={() => view.open(one)}
        />
      ))}
      {view.naming && (
        <WorkerSheet swms={swms} onClose={() => view.setNaming(false)} />
      )}
    </RecordScreen>
  );
}

export function SwmsScreen() {
  return (
    <WithRecord type={swmsType} id={useParams<'Swms'>().swmsId}>
      {swms => <SwmsDetails swms={swms} />}
    </WithRecord>
  );
}
