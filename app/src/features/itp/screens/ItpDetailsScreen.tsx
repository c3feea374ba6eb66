import {
  dotted,
  itpAttachmentType,
  itpType,
  partyText,
  planNumber,
  standingText,
} from '@site-records/domain';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { Detail } from '../../../components/Detail';
import { FoldedWithdrawn } from '../../../components/Folded';
import { PdfRow } from '../../../components/media/PdfRow';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { StoredFiles } from '../../../components/media/StoredFiles';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import {
  WithdrawButton,
  WithdrawnNotice,
} from '../../../components/records/Withdrawal';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { LotRecordButton } from '../../reports';
import { AssigneeField } from '../components/Assignee';
import { BarButtons } from '../components/BarButtons';
import { ItpRow } from '../components/ItpRow';
import { LotDetails } from '../components/LotDetails';
import { ResultsAndNcrs } from '../components/LotNcrs';
import { NewerVersion } from '../components/NewerVersion';
import { SetAsideResults } from '../components/SetAsideResults';
import { WithItp } from '../components/WithItp';
import type { ItpInHand } from '../hooks/useItp';
import { useItpDetails } from '../hooks/useItpDetails';

function ItpDetails({ run }: { run: ItpInHand }) {
  const { itp, line, outstanding, previous, reinspections } = run;
  const view = useItpDetails(run);
  return (
    <Screen
      title={itp.name}
      subtitle={dotted(itp.location, itp.reference)}
      onBack={view.back}
      actions={
        <IconButton
          icon={Grid3x3}
          label="Register"
          onPress={view.openRegister}
        />
      }
      bar={
        <BarButtons
          lesser={{ label: 'Re-inspect', onPress: view.reinspect }}
          main={{ icon: Paperclip, label: 'Attach', onPress: view.attach }}
        />
      }
    >
      <WithdrawnNotice type={itpType} record={itp} />
      <ConflictNotice recordId={itp.id} />
      <Card>
        <Detail label="Status" value={standingText(line, outstanding)} />
        <Detail label="Started" value={view.whoAndWhen(itp)} />
        <Detail
          label="Template"
          value={`${itp.name}, version ${itp.templateVersion}`}
        />
        <Detail label="Document" value={planNumber(itp)} />
        <Detail label="Parties" value={itp.parties.map(partyText).join('\n')} />
        <AssigneeField itp={itp} />
        <LotRecordButton itp={itp} />
        {view.mayWithdraw && <WithdrawButton type={itpType} record={itp} />}
      </Card>
      <NewerVersion itpId={itp.id} />
      <LotDetails details={itp.details} editing={itp} />
      {previous && (
        <RowCard
          icon={RotateCcw}
          title={`${itp.correction ? 'Correction' : 'Re-inspection'} of ${previous.reference}`}
          detail={itp.reinspectionReason}
          onPress={() => view.openItp(previous.itpId)}
        />
      )}
      {reinspections.length > 0 && (
        <SectionLabel
          text={
            reinspections.some(one => one.line.correction)
              ? 'Corrections and re-inspections'
              : 'Re-inspections'
          }
          count={reinspections.length}
        />
      )}
      {reinspections.map(again => (
        <ItpRow key={again.line.id} itp={again} onOpen={view.openItp} />
      ))}
      <ResultsAndNcrs run={run} />
      <SectionLabel text="Attachments" count={view.attachments.length} />
      {view.attachments.length === 0 && (
        <Words kind="small" ink="quiet">
          Attach test results, dockets or certificates at any time. They never
          change a signed stage.
        </Words>
      )}
      {view.attachments.map(one => (
        <View key={one.id} className="flex-row items-center gap-1">
          <View className="flex-1">
            {one.kind === 'pdf' ? (
              <PdfRow
                id={one.fileId}
                title={one.title}
                detail={view.whoAndWhen(one)}
              />
            ) : (
              <Card className="flex-row items-center gap-3 p-4">
                <PhotoStrip ids={[one.fileId]} />
                <View className="flex-1 gap-0.5">
                  <Words kind="strong">{one.title}</Words>
                  <Words kind="small" ink="quiet">
                    {view.whoAndWhen(one)}
                  </Words>
                </View>
              </Card>
            )}
          </View>
          <WithdrawButton
            type={itpAttachmentType}
            record={one}
            named={one.title}
          />
        </View>
      ))}
      <FoldedWithdrawn count={view.withdrawnAttachments.length}>
        {view.withdrawnAttachments.map(one => (
          <Card key={one.id}>
            <Words kind="strong">{one.title}</Words>
            <StoredFiles
              label={one.title}
              ids={[one.fileId]}
              kinds={[one.kind]}
            />
            <WithdrawnNotice type={itpAttachmentType} record={one} />
          </Card>
        ))}
      </FoldedWithdrawn>
      <SetAsideResults itp={itp} />
      <FoldedHistory type={itpType} record={itp} />
    </Screen>
  );
}

export function ItpDetailsScreen() {
  return <WithItp title="ITP">{run => <ItpDetails run={run} />}</WithItp>;
}
