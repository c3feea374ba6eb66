import { answerField, answersOf, formEntryType } from '@site-records/domain';
import { FieldValue } from '../../../components/records/FieldValue';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import { useParams } from '../../../navigation/useGo';

export function FormEntryScreen() {
  return (
    <WithRecord type={formEntryType} id={useParams<'FormEntry'>().entryId}>
      {entry => (
        <RecordScreen
          type={formEntryType}
          record={entry}
          shown={[]}
          details={answersOf(entry).map(({ value, ...question }) => (
            <FieldValue
              key={question.label}
              field={answerField(question)}
              value={value}
              projectId={entry.projectId}
              blank="Not answered"
            />
          ))}
        />
      )}
    </WithRecord>
  );
}
