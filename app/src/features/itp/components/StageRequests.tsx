import {
  partiesWith,
  refusalAgainst,
  releaseConditionType,
  requestStanding,
  siteDateTime,
  type Countersignature,
} from '@site-records/domain';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import { Card, RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useNow } from '../../../hooks/useNow';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import { useRequests } from '../hooks/useRequest';
import type { StageView } from '../hooks/useStage';
import { RequestPanel, RequestState } from './RequestPanel';

const useStageRequests = ({ itp, stage }: StageView) =>
  useRequests(itp.id)?.filter(({ request }) => request.stageId === stage.id);

/** Notice to one party of a stage. With no `party`, it is to whoever the plan does not name. */
export function AskParty({
  view,
  party,
  label,
}: {
  view: StageView;
  party: string;
  label: string;
}) {
  const { itp, stage, timeZone } = view;
  const requests = useStageRequests(view)?.filter(({ request }) =>
    party
      ? request.party === party
      : !stage.countersigners.includes(request.party),
  );
  return requests ? (
    <RequestPanel
      {...{ requests, party, label, timeZone }}
      about={{ itpId: itp.id, stageId: stage.id }}
      projectId={itp.projectId}
      templateId={itp.templateId}
    />
  ) : null;
}

/** The outside parties who may witness a stage, and do not hold it. An empty name stands for anyone. */
function witnessesOf({ itp, stage }: StageView): string[] {
  const named = partiesWith('W', stage.items).filter(
    name =>
      !stage.countersigners.includes(name) &&
      itp.parties.some(one => one.name === name && !one.us && !one.doesWork),
  );
  return named.length === 0 && stage.witnessPoint ? [''] : named;
}

export function WitnessNotices({ view }: { view: StageView }) {
  const requests = useStageRequests(view);
  return witnessesOf(view).map(party => {
    const panel = (
      <AskParty
        key={party}
        {...{ view, party }}
        label={party ? 'Send notice' : 'Send notice to a witness'}
      />
    );
    const asked = requests?.some(({ request }) => request.kind === 'witness');
    return party || asked ? (
      <Card key={party}>
        <Words kind="strong">{`${party || 'Notice'} to witness`}</Words>
        {panel}
      </Card>
    ) : (
      panel
    );
  });
}

/** A stage's conditions, and what became of the notices that no party's row shows. */
export function NoticesGiven({
  view,
  awaited,
}: {
  view: StageView;
  /** The parties that it still needs. Absent once it is signed. */
  awaited?: readonly string[];
}) {
  const go = useGo();
  const { itp, stage } = view;
  const conditions = useRecordList(releaseConditionType, {
    by: { itpId: itp.id },
  }).data?.filter(one => one.stageId === stage.id);
  const inRow = (party: string) =>
    awaited &&
    (stage.countersigners.includes(party)
      ? awaited.includes(party)
      : witnessesOf(view).some(name => !name || name === party));
  const past = useStageRequests(view)?.filter(
    ({ request }) =>
      !inRow(request.party) && (!request.cancelled || request.answers[0]),
  );
  return (
    <>
      {!!conditions?.[0] && <SectionLabel text="Conditions" />}
      {conditions?.map(({ id, text, party, name, status }) => (
        <RowCard
          key={id}
          icon={Flag}
          tone={status === 'open' ? 'hold' : 'pass'}
          title={text}
          detail={`${party}: ${name}`}
          onPress={() => go.to('Condition', { conditionId: id })}
        >
          <Pill
            label={status === 'open' ? 'Open' : 'Closed'}
            tone={status === 'open' ? 'hold' : 'pass'}
          />
        </RowCard>
      ))}
      {!!past?.[0] && <SectionLabel text="Notices" />}
      {past?.map(one => (
        <Card key={one.request.id}>
          <Words kind="strong">{one.request.party}</Words>
          <RequestState inHand={one} />
        </Card>
      ))}
    </>
  );
}

/** What whoever is about to sign should know of the outside parties. */
export function RequestWarnings({
  view,
  countersignatures,
}: {
  view: StageView;
  countersignatures: readonly Countersignature[];
}) {
  const now = useNow();
  return useStageRequests(view)?.map(({ request }) => {
    const { id, kind, name, inspectAt } = request;
    const standing = requestStanding(request, now);
    const refusal = refusalAgainst(request, countersignatures);
    if (refusal) {
      const text = `${refusal.name} refused: ${refusal.note}`;
      return <Notice key={id} tone="fail" text={text} />;
    }
    return (
      standing === 'waiting' &&
      kind === 'witness' &&
      !!inspectAt && (
        <Notice
          key={id}
          tone="hold"
          icon={Eye}
          text={`${name} was invited for ${siteDateTime(inspectAt, view.timeZone)}, which is still to come.`}
        />
      )
    );
  });
}
