import {
  dotted,
  formatAtSite,
  resultsByItem,
  safetyWalkType,
  type SafetyWalk,
} from '@site-records/domain';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { ListScreen } from '../../../components/ListScreen';
import { SealCard } from '../../../components/media/SealCard';
import { SignSheet } from '../../../components/media/SignSheet';
import { RecordFooter } from '../../../components/records/RecordFooter';
import { WithdrawnNotice } from '../../../components/records/Withdrawal';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import {
  ChecklistBar,
  FailedItem,
  ItemCard,
  LockedItem,
  Tally,
} from '../../itp';
import { useWalk } from '../hooks/useWalk';

function Walk({ walk }: { walk: Seen<SafetyWalk> }) {
  const { checklist, failureOn, timeZone, askToSign, signing, back } =
    useWalk(walk);
  const { locked, projectId } = walk;
  const readOnly = locked || walk.withdrawn;
  const signed = resultsByItem(walk.results);
  const day = timeZone && formatAtSite(walk.createdAt, timeZone, 'D MMM YYYY');
  return (
    <>
      <ListScreen
        title={walk.name}
        subtitle={day}
        onBack={back}
        listRef={checklist.list}
        rows={walk.items}
        keyOf={item => item.id}
        renderRow={(item, index) => {
          const [number, failure] = [`${index + 1}`, failureOn(item)];
          const children = failure && (
            <FailedItem {...failure} number={number} />
          );
          const row = { projectId, item, number, children };
          return readOnly ? (
            <LockedItem {...row} result={signed.get(item.id)} />
          ) : (
            <ItemCard {...row} checklist={checklist} />
          );
        }}
        pinned={
          walk.withdrawn && (
            <WithdrawnNotice type={safetyWalkType} record={walk} />
          )
        }
        footer={<RecordFooter type={safetyWalkType} record={walk} />}
        bar={
          !readOnly && (
            <ChecklistBar
              checklist={checklist}
              signLabel="Sign walk"
              onSign={askToSign}
            />
          )
        }
      >
        <ConflictNotice recordId={walk.id} />
        {locked && !!timeZone && (
          <SealCard
            signed={walk}
            title={dotted(walk.name, day)}
            timeZone={timeZone}
          />
        )}
      </ListScreen>
      {signing && !!timeZone && (
        <SignSheet
          title="Sign safety walk"
          consequence="Once signed, this walk cannot be changed."
          timeZone={timeZone}
          onSign={signing.onSign}
          onClose={signing.onClose}
        >
          <Tally items={walk.items} results={signing.results} />
        </SignSheet>
      )}
    </>
  );
}

export function WalkScreen() {
  return (
    <WithRecord type={safetyWalkType} id={useParams<'Walk'>().walkId}>
      {walk => <Walk walk={walk} />}
    </WithRecord>
  );
}
