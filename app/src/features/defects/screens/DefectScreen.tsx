import { defectType, type Defect } from '@site-records/domain';
import Camera from 'lucide-react-native/icons/camera';
import { Button } from '../../../components/Button';
import { LinkedRecord } from '../../../components/records/FieldValue';
import type { HistoryRow } from '../../../components/records/RecordHistory';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { StepButtons } from '../../../components/records/StepButtons';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { DEFECT_LOOKS, DefectPills } from '../components/DefectPills';
import { DefectUpdateSheet } from '../components/DefectUpdateSheet';
import { useDefect } from '../hooks/useDefect';

const historyOf = ({ createdAt, createdBy, history }: Defect): HistoryRow[] => [
  {
    at: createdAt,
    by: createdBy,
    look: { ...DEFECT_LOOKS.open, label: 'Raised' },
  },
  ...history
    .map(entry => ({
      ...entry,
      look:
        entry.from === entry.status ? undefined : DEFECT_LOOKS[entry.status],
    }))
    .filter(({ look, note, photoIds }) => look || note || photoIds.length > 0),
];

function DefectDetails({ defect }: { defect: Seen<Defect> }) {
  const { mayEdit, steps, update, addNote, closeUpdate } = useDefect(defect);
  const { sourceItpId, sourceStageId, sourceItemId, sourceWalkId } = defect;
  return (
    <RecordScreen
      type={defectType}
      record={defect}
      pills={<DefectPills defect={defect} />}
      shown={['photoIds', 'location', 'assigneeMemberId', 'dueDate', 'note']}
      details={
        sourceItpId ? (
          <LinkedRecord
            label="ITP"
            table="itp"
            id={sourceItpId}
            to={[
              'ItpRun',
              {
                itpId: sourceItpId,
                stageId: sourceStageId ?? undefined,
                itemId: sourceItemId ?? undefined,
              },
            ]}
          />
        ) : (
          sourceWalkId && (
            <LinkedRecord
              label="Safety walk"
              table="safetyWalk"
              id={sourceWalkId}
              to={['Walk', { walkId: sourceWalkId }]}
            />
          )
        )
      }
      edit={mayEdit && ['EditDefect', { defectId: defect.id }]}
      steps={historyOf(defect)}
      bar={steps.length > 0 && <StepButtons steps={steps} />}
    >
      <Button
        kind="plain"
        icon={Camera}
        label="Add photos or a note"
        onPress={addNote}
      />
      {update && (
        <DefectUpdateSheet defect={defect} {...update} onClose={closeUpdate} />
      )}
    </RecordScreen>
  );
}

export function DefectScreen() {
  return (
    <WithRecord type={defectType} id={useParams<'Defect'>().defectId}>
      {defect => <DefectDetails defect={defect} />}
    </WithRecord>
  );
}
