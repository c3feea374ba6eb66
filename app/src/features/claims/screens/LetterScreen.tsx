import {
  letterTitle,
  letterType,
  projectType,
  STEPS,
  type Letter,
  type Project,
} from '@site-records/domain';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { SealCard } from '../../../components/media/SealCard';
import { WithRecord } from '../../../components/records/WithRecord';
import { Screen } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { SentTo } from '../../sending';
import { EventLetterSheet } from '../components/LetterSheets';

function OneLetter({ letter, project }: { letter: Letter; project: Project }) {
  const { id, projectId, kind, text, daysSought } = letter;
  return (
    <>
      <Card>
        <Words kind="strong">{letterTitle(letter)}</Words>
        {kind === 'confirmation' && <Detail label="Instruction" value={text} />}
        <Detail label="Working days sought" value={daysSought?.toString()} />
      </Card>
      <SealCard
        signed={letter}
        title={`${project.name} ${letterTitle(letter)}`}
        timeZone={project.timeZone}
      />
      <SentTo what={{ projectId, letterId: id }} timeZone={project.timeZone} />
    </>
  );
}

/** Shows every letter of this kind about the same thing, the latest first. */
function Letters({ letter, project }: { letter: Letter; project: Project }) {
  const { kind, eventId, instructionId } = letter;
  const by = { aboutId: eventId ?? instructionId };
  const all = useRecordList(letterType, { by }).data ?? [letter];
  const [writing, setWriting] = useState(false);
  const step = kind !== 'confirmation' && kind;
  return (
    <Screen
      title={step ? STEPS[step] : 'Confirmation'}
      subtitle={project.name}
      onBack={useGo().back}
    >
      {all
        .filter(one => one.kind === kind)
        .reverse()
        .map(one => (
          <OneLetter key={one.id} letter={one} project={project} />
        ))}
      {step && (
        <Button
          kind="link"
          label={`Sign another ${step}`}
          onPress={() => setWriting(true)}
        />
      )}
      {writing && step && eventId && (
        <EventLetterSheet
          {...{ project, eventId, step }}
          onClose={() => setWriting(false)}
        />
      )}
    </Screen>
  );
}

export const LetterScreen = () => (
  <WithRecord type={letterType} id={useParams<'Letter'>().letterId}>
    {letter => (
      <WithRecord type={projectType} id={letter.projectId}>
        {project => <Letters letter={letter} project={project} />}
      </WithRecord>
    )}
  </WithRecord>
);
