import {
  isProposed,
  ncrNeeds,
  ncrType,
  needsAnotherApprover,
  standingDecisions,
  type Ncr,
} from '@site-records/domain';
import { useState } from 'react';
import type { Step } from '../../../components/records/StepButtons';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useSiteZone } from '../../../hooks/useRecords';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { closeNcr, decideNcr, readNcrContext } from '../application/ncrs';
import { readRequests } from '../application/requests';

export function useNcr(ncr: Seen<Ncr>) {
  const device = useDevice();
  const go = useGo();
  const { id: ncrId, status } = ncr;
  const context = useRead(readNcrContext, ncrId).data;
  // Each sheet holds the NCR as it was when the sheet opened.
  const [sheet, setSheet] = useState<{
    for: 'deciding' | 'closing' | 'asking';
    seen: Seen<Ncr>;
  }>();
  const opening = (what: NonNullable<typeof sheet>['for']) => () =>
    setSheet({ for: what, seen: ncr });
  const seen = sheet?.seen ?? ncr;
  const mayDecide =
    !needsAnotherApprover(ncr) || ncr.createdBy !== device.account.memberId;
  const standing = standingDecisions(ncr);
  const refused = standing.some(one => !one.approved);

  const requests = (useRead(readRequests, ncr.itpId).data ?? []).filter(
    one => one.request.ncrId === ncrId,
  );
  const asked = requests.some(one => !one.request.cancelled);

  const edit = (label: string) => ({
    label,
    onPress: () => go.to('EditNcr', { ncrId }),
  });
  const act = (label: string) => ({
    label,
    onPress: () => go.to('NcrAction', { ncrId }),
  });
  function steps(): Step[] {
    if (status === 'approved') {
      return ncrNeeds(ncr).length > 0
        ? [act('Add action and evidence')]
        : [
            { label: 'Sign and close', onPress: opening('closing') },
            act('Change action or evidence'),
          ];
    }
    if (!isProposed(ncr)) {
      return [edit('Add cause and disposition')];
    }
    return [
      ...(refused ? [edit('Change the disposition')] : []),
      ...(asked
        ? []
        : [{ label: 'Ask an outside party', onPress: opening('asking') }]),
      ...(mayDecide
        ? [{ label: 'Approve or refuse', onPress: opening('deciding') }]
        : []),
    ];
  }

  return {
    context,
    timeZone: useSiteZone(ncr.projectId),
    standing,
    requests,
    needsAnother: status === 'open' && isProposed(ncr) && !mayDecide && !asked,
    steps: status === 'closed' ? [] : steps(),
    sheet,
    closeSheet: () => setSheet(undefined),
    decide: (
      decision: { approved: boolean; note: string },
      signature: Signature,
    ) => decideNcr(device, seen, decision, signature),
    close: (signature: Signature) => closeNcr(device, seen, signature),
    addFails: useAction(() =>
      device.writer.update(ncrType, ncr, { failsKnown: context?.failsKnown }),
    ),
    openLot: (itpId: string, stageId?: string | null, itemId?: string | null) =>
      go.to('ItpRun', {
        itpId,
        stageId: stageId ?? undefined,
        itemId: itemId ?? undefined,
      }),
  };
}

export type NcrView = ReturnType<typeof useNcr>;
