import { EVIDENCE_TABLES, type EvidenceLink } from '@site-records/domain';
import Link from 'lucide-react-native/icons/link';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { CheckField } from '../../../components/fields/CheckField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { useGo } from '../../../navigation/useGo';
import { evidenceDetail } from '../components/EventEvidence';
import { forEvent } from '../components/forEvent';
import { useLinking } from '../hooks/useDelayEvents';

const KINDS = Object.entries(EVIDENCE_TABLES) as [
  EvidenceLink['table'],
  string,
][];

export const LinkEvidenceScreen = forEvent(function LinkEvidence(props) {
  const { event, project } = props;
  const { table, setTable, read, isLinked, setLinked } = useLinking(props);
  const { back } = useGo();
  return (
    <ListScreen
      title="Link evidence"
      subtitle={event.title}
      onBack={back}
      read={read}
      rows={read.data}
      keyOf={line => line.recordId}
      renderRow={line => {
        const detail = evidenceDetail(line, project.timeZone);
        return (
          <Card className="px-4 py-2">
            <CheckField
              label={line.title}
              hint={detail}
              spoken={`${line.title}, ${detail}`}
              value={isLinked(line.recordId)}
              onChange={linked => setLinked(line.recordId, linked)}
            />
          </Card>
        );
      }}
      empty={
        <NothingYet
          icon={Link}
          title="None on this job"
          advice="Choose another kind, or log it in the diary first."
        />
      }
      bar={<Button label="Done" onPress={back} />}
    >
      <Chips<typeof table>
        label="Kind"
        choices={KINDS}
        value={table}
        onChange={setTable}
      />
    </ListScreen>
  );
});
