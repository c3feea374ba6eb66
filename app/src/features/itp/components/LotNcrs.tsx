import {
  knewOf,
  ncrsHolding,
  ncrTitle,
  ncrType,
  signedPastNcrs,
  type ChecklistItem,
  type Failure,
} from '@site-records/domain';
import Hand from 'lucide-react-native/icons/hand';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { useMay, useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import type { ItpInHand } from '../hooks/useItp';
import type { StageView } from '../hooks/useStage';
import { LaterResults } from './LaterResults';
import { NcrRow } from './ResultRows';

const summariesOn = ({ family }: ItpInHand) =>
  family.flatMap(line => line.ncrs ?? []);

/** The NCRs of every ITP of the lot. */
const useLotNcrs = (run: ItpInHand) =>
  useRecordList(ncrType, { ids: summariesOn(run).map(ncr => ncr.id) }).data ??
  [];

interface ItemProps {
  view: StageView;
  item: ChecklistItem;
  number: string;
  failure: Failure | undefined;
}

/** Under a failed item: its NCRs, and the offer to raise one. A plain checklist has that offer only in its details. */
export function ItemNcrs({ view, item, number, failure }: ItemProps) {
  const { itp, stage } = view;
  const go = useGo();
  const ncrs = useLotNcrs(view).filter(
    one => one.stageId === stage.id && one.itemId === item.id,
  );
  const uncovered = failure?.fails.some(
    fail => !fail.clearedBy && !ncrs.some(ncr => knewOf(ncr.failsKnown, fail)),
  );
  const planned =
    itp.parties[0] ||
    itp.documentNumber ||
    item.table ||
    item.laterDays ||
    summariesOn(view)[0];
  return (
    <>
      {ncrs.map(ncr => (
        <NcrRow key={ncr.id} ncr={ncr} />
      ))}
      {uncovered && !!planned && (
        <Button
          kind="danger"
          icon={OctagonAlert}
          label="Raise NCR"
          spoken={`Raise NCR on ${number}`}
          onPress={() =>
            go.to('NewNcr', {
              itpId: itp.id,
              stageId: stage.id,
              itemId: item.id,
            })
          }
        />
      )}
    </>
  );
}

/** On a stage: the NCRs that hold it or that it was signed past, and those that are open on the lot and not shown under its items. */
export function StageNcrs({ view }: { view: StageView }) {
  const { itp, stage, family } = view;
  const go = useGo();
  const passed = signedPastNcrs(family).filter(
    one => one.itpId === itp.id && one.stageId === stage.id,
  );
  const holding = view.signedIds.has(stage.id)
    ? []
    : ncrsHolding(family, stage.id);
  return useLotNcrs(view).map(ncr => {
    if (passed.some(one => one.ncrId === ncr.id)) {
      return (
        <Notice
          key={ncr.id}
          tone="hold"
          icon={TriangleAlert}
          text={`${ncrTitle(ncr)} held this stage. Its signer had not seen that approved.`}
          onPress={() => go.to('Ncr', { ncrId: ncr.id })}
        />
      );
    }
    if (holding.some(one => one.id === ncr.id)) {
      return (
        <Notice
          key={ncr.id}
          tone="hold"
          icon={Hand}
          text={`${ncr.number ? ncrTitle(ncr) : 'An NCR'} must be approved before this stage can be signed.`}
          onPress={() => go.to('Ncr', { ncrId: ncr.id })}
        />
      );
    }
    const underItem = ncr.stageId === stage.id && ncr.itemId;
    return !ncr.locked && !underItem && <NcrRow key={ncr.id} ncr={ncr} />;
  });
}

/** For an ITP's details: its later results, and its lot's NCRs. */
export function ResultsAndNcrs({ run }: { run: ItpInHand }) {
  const go = useGo();
  const ncrs = useLotNcrs(run);
  const mayRaise = useMay('create', ncrType);
  return (
    <>
      {run.line.stages.some(stage => stage.awaited ?? stage.tests) && (
        <>
          <SectionLabel text="Test results" />
          <LaterResults run={run} />
        </>
      )}
      {ncrs.length > 0 && (
        <SectionLabel text="Non-conformances" count={ncrs.length} />
      )}
      {ncrs.map(ncr => (
        <NcrRow key={ncr.id} ncr={ncr} />
      ))}
      {mayRaise &&
        run.line.stages.some(stage => stage.progress !== 'blank') && (
          <Button
            kind="link"
            icon={OctagonAlert}
            label="Raise NCR"
            className="self-start"
            onPress={() => go.to('NewNcr', { itpId: run.itp.id })}
          />
        )}
    </>
  );
}
