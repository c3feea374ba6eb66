import { rfiType, type Rfi, type RfiStatus } from '@site-records/domain';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

export function useRfiSteps(rfi: Seen<Rfi>) {
  const { writer } = useDevice();
  const go = useGo();
  const move = useAction((status: RfiStatus) =>
    writer.update(rfiType, rfi, { status }),
  );
  const answer = () => go.to('AnswerRfi', { rfiId: rfi.id });
  const close = { label: 'Close RFI', onPress: () => move.run('closed') };
  return {
    open: [{ label: 'Record response', onPress: answer }, close],
    answered: [close, { label: 'Change response', onPress: answer }],
    closed: [{ label: 'Reopen', onPress: () => move.run('open') }],
  }[rfi.status];
}
