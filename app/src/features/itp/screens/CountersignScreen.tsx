import { dotted, planNumber, stageNumberIn } from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Button } from '../../../components/Button';
import { SubmitBar } from '../../../components/FormScreen';
import { ListScreen } from '../../../components/ListScreen';
import { SignatureBox } from '../../../components/media/SignatureBox';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Waiting } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { HandBackSheet, type GuestStage } from '../../inductions';
import { BarButtons } from '../components/BarButtons';
import { CountersignerFields } from '../components/CountersignerFields';
import { LockedItem } from '../components/LockedItem';
import { LotDetails } from '../components/LotDetails';
import { Tally } from '../components/Tally';
import { useCountersign } from '../hooks/useCountersign';

export function CountersignScreen(place: GuestStage) {
  const view = useCountersign(place);
  const { run, index, party, form, ended, drawing, setDrawing } = view;
  const stage = run?.itp.stages[index];
  if (!run || !stage || ended) {
    const signed = ended === 'signed';
    return (
      <Screen
        title={stage?.title ?? 'Countersign'}
        bar={
          <Button
            label={`Continue as ${view.ownerName}`}
            onPress={() => view.setUnlocking(true)}
          />
        }
      >
        {view.read.isPending ? (
          <Waiting read={view.read} />
        ) : (
          <NothingYet
            icon={signed ? BadgeCheck : Smartphone}
            title={signed ? 'Your signature is saved' : 'Nothing was signed'}
            advice={`Hand the phone back to ${view.ownerName}.`}
          />
        )}
        {view.unlocking && (
          <HandBackSheet onClose={() => view.setUnlocking(false)} />
        )}
      </Screen>
    );
  }
  return (
    <>
      <ListScreen
        title={stage.title}
        subtitle={run.itp.location}
        rows={stage.items}
        keyOf={item => item.id}
        renderRow={(item, row) => (
          <LockedItem
            projectId={run.itp.projectId}
            item={item}
            number={`${stageNumberIn(run.family, run.line, stage.id)}.${row + 1}`}
            result={view.byItem.get(item.id)}
          />
        )}
        bar={
          <BarButtons
            lesser={{ label: 'Don’t sign', onPress: view.decline }}
            main={{
              icon: PenLine,
              label: 'Countersign',
              onPress: view.startSigning,
            }}
          />
        }
      >
        <Words kind="small" ink="quiet">
          {dotted(run.itp.name, planNumber(run.itp), run.itp.reference)}
        </Words>
        <Words>{`Check these results, then countersign${party ? ` as ${party}` : ''}.`}</Words>
        <LotDetails details={run.itp.details} />
        <Tally items={stage.items} results={view.results} />
      </ListScreen>
      {view.signing && (
        <Sheet
          title={`Countersign: ${stage.title}`}
          onClose={view.stopSigning}
          still={drawing}
          bar={<SubmitBar form={form} label="Save my signature" />}
        >
          <CountersignerFields form={form} />
          <SignatureBox onChange={view.setPng} onDrawing={setDrawing} />
          <Words kind="caption" ink="quiet">
            Your signature covers only the results shown. If any of them
            changes, it no longer counts.
          </Words>
        </Sheet>
      )}
    </>
  );
}
