import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Button } from '../../../components/Button';
import { useRead } from '../../../hooks/useRead';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import {
  readFinishedStages,
  readNextLot,
  type StageScope,
} from '../application/manyLots';
import type { StageView } from '../hooks/useStage';

/** Opens the same stage on the next lot, where there is one. `alone` gives it a line of its own in a bar. */
export function NextLot({ view, alone }: { view: StageView; alone?: boolean }) {
  const { projectId, templateId, place } = view.line;
  const stageId = view.stage.id;
  const go = useGo();
  const line = { projectId, templateId, place };
  const itpId = useRead(readNextLot, line, stageId).data;
  return itpId ? (
    <Button
      kind="link"
      icon={ArrowRight}
      label="Next lot"
      className={alone ? '-my-2 self-end' : ''}
      onPress={() => go.instead('ItpRun', { itpId, stageId })}
    />
  ) : null;
}

const countFinished = async (records: LocalRecords, scope: StageScope) =>
  (await readFinishedStages(records, scope)).length;

/** Offered once this stage is finished on several lots. */
export function ReviewLots({ view }: { view: StageView }) {
  const { projectId, templateId } = view.itp;
  const scope = { projectId, templateId, stageId: view.stage.id };
  const go = useGo();
  const count = useRead(countFinished, scope).data ?? 0;
  return count > 1 ? (
    <Button
      kind="link"
      label={`Review ${count}`}
      spoken={`Review ${count} lots and sign them together`}
      onPress={() => go.instead('SignTogether', scope)}
    />
  ) : null;
}
