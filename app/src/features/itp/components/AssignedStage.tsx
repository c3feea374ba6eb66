import {
  dotted,
  siteDateTime,
  stageCheckId,
  stageCheckType,
  stageResultId,
  type StageCheck,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hand from 'lucide-react-native/icons/hand';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { SignSheet } from '../../../components/media/SignSheet';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import { useDevice } from '../../../hooks/useDevice';
import { useMemberNames, useRecord } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useAssignedStage } from '../hooks/useAssignedStage';
import type { StageView } from '../hooks/useStage';
import { ChecklistBar } from './ChecklistBar';
import { ItemCard } from './ItemCard';
import { LockedItem } from './LockedItem';
import { LotDetails } from './LotDetails';
import { NextLot } from './LotLinks';
import { StageFrame } from './StageFrame';
import { TableRowSheet } from './TableRowSheet';
import { Tally } from './Tally';

function Check({
  view,
  saved,
}: {
  view: StageView;
  saved: Seen<StageCheck> | null;
}) {
  const { itp, stage, next, timeZone } = view;
  const own = useAssignedStage(view, saved);
  const { checklist, hold, editable, submitted, returned, signing } = own;
  const nameOf = useMemberNames();
  return (
    <>
      <StageFrame
        view={view}
        locked={own.signed}
        listRef={checklist.list}
        rows={stage.items}
        renderRow={(item, row) => {
          const shown = {
            projectId: itp.projectId,
            item,
            number: view.numberOf(row),
          };
          return editable ? (
            <ItemCard
              {...shown}
              checklist={checklist}
              onOpenRow={own.openRow}
            />
          ) : (
            <LockedItem {...shown} result={checklist.byItem.get(item.id)} />
          );
        }}
        bar={
          editable ? (
            <ChecklistBar
              checklist={checklist}
              signLabel="Submit stage"
              blocked={!!hold}
              onSign={own.askToSubmit}
              whenFinished={<NextLot view={view} />}
            />
          ) : (
            <>
              <NextLot view={view} alone />
              {next && next.id !== stage.id ? (
                <Button
                  label="Next stage"
                  onPress={() => view.openStage(next.id)}
                />
              ) : (
                <Button label="Done" onPress={view.back} />
              )}
            </>
          )
        }
      >
        {own.signed && (
          <Notice
            tone="pass"
            icon={CircleCheck}
            text={`The builder has signed this stage${stage.holdPoint ? ', and the hold point is released' : ''}. Below is your own check.`}
          />
        )}
        {submitted && !own.signed && (
          <Notice
            tone="primary"
            icon={Send}
            text={`Submitted by ${submitted.signerName}, ${siteDateTime(submitted.at, timeZone)}. The builder verifies it next.`}
          />
        )}
        {returned && (
          <Notice
            tone="fail"
            icon={Undo}
            text={`Returned by ${nameOf(returned.by)}: ${returned.reason}`}
          />
        )}
        {hold && editable && (
          <Notice
            tone="hold"
            icon={Hand}
            text={`“${hold.title}” is a hold point. Do not go past it until it is released.`}
            onPress={() => view.openStage(hold.id)}
          />
        )}
        {saved && <ConflictNotice recordId={saved.id} />}
        <ConflictNotice recordId={stageResultId(itp.id, stage.id)} />
        <LotDetails details={itp.details} />
      </StageFrame>
      {own.row && (
        <TableRowSheet
          {...own.row}
          projectId={itp.projectId}
          timeZone={timeZone}
        />
      )}
      {signing && (
        <SignSheet
          title={`Submit stage ${view.index + 1}: ${stage.title}`}
          consequence="You can change it again only if the builder returns it."
          signLabel="Sign and submit"
          timeZone={timeZone}
          onSign={signature => own.submit(signing, signature)}
          onClose={own.stopSigning}
        >
          <Words kind="small" ink="quiet" numberOfLines={2}>
            {dotted(itp.location, itp.name)}
          </Words>
          <Tally items={stage.items} results={signing.results} />
        </SignSheet>
      )}
    </>
  );
}

/** A stage as its subcontractor sees it. */
export function AssignedStage({ view }: { view: StageView }) {
  const { memberId } = useDevice().account;
  const id = stageCheckId(view.itp.id, view.stage.id, memberId);
  const read = useRecord(stageCheckType, id);
  return read.data === undefined ? (
    <StageFrame
      view={view}
      locked={false}
      read={read}
      rows={undefined}
      renderRow={() => <View />}
    />
  ) : (
    <Check view={view} saved={read.data} />
  );
}
