import {
  inductionPassType,
  inductionWordingType,
  projectType,
  type InductionPass,
  type Project,
} from '@site-records/domain';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldValue } from '../../../components/records/FieldValue';
import { WithRecord } from '../../../components/records/WithRecord';
import { Screen } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { tell } from '../../../hooks/useAction';
import { useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { HandOverSheet } from '../components/HandOverSheet';
import { IssuedPass } from '../components/IssuedPass';
import { PassAction, RetakeNotice } from '../components/PassSheet';
import { Wording } from '../components/Wording';
import { useStanding } from '../hooks/usePass';

const SHOWN = ['phone', 'inductedAt', 'signatureImageId'] as const;

function Pass({ pass, project }: { pass: InductionPass; project: Project }) {
  const go = useGo();
  const standing = useStanding(pass.id);
  const wording = useRecord(inductionWordingType, pass.wordingId).data;
  const [renewing, setRenewing] = useState(false);
  return (
    <Screen
      title="Induction pass"
      subtitle={project.name}
      onBack={go.back}
      bar={
        standing && (
          <PassAction
            {...{ project, standing }}
            onMoved={tell}
            onRenew={() => setRenewing(true)}
          />
        )
      }
    >
      {standing?.inducted === false && <RetakeNotice />}
      <IssuedPass project={project} passId={pass.id} />
      <Card>
        {SHOWN.map(name => {
          const field = inductionPassType.fields[name];
          return (
            field && (
              <FieldValue
                key={name}
                field={field}
                value={pass[name]}
                projectId={project.id}
              />
            )
          );
        })}
      </Card>
      {wording && (
        <>
          <SectionLabel text={`Signed for version ${wording.version}`} />
          <Wording induction={wording} />
        </>
      )}
      <Button
        kind="link"
        label="Open the sign-in register"
        onPress={() => go.to('SiteRegister', { projectId: project.id })}
      />
      {renewing && (
        <HandOverSheet
          projectId={project.id}
          passId={pass.id}
          onClose={() => setRenewing(false)}
        />
      )}
    </Screen>
  );
}

/** A worker's pass, to show them again, with what they signed. */
export function PassScreen() {
  return (
    <WithRecord type={inductionPassType} id={useParams<'Pass'>().passId}>
      {pass => (
        <WithRecord type={projectType} id={pass.projectId}>
          {project => <Pass pass={pass} project={project} />}
        </WithRecord>
      )}
    </WithRecord>
  );
}
