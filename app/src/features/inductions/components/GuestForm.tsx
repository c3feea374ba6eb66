import {
  answerName,
  ANSWERS,
  SIGNING_MEANS,
  type Induction,
  type InductionForm,
  type InductionPass,
  type Project,
} from '@site-records/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { NameField } from '../../../components/fields/NameField';
import { FormScreen } from '../../../components/FormScreen';
import { SignatureBox } from '../../../components/media/SignatureBox';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useGuestForm } from '../hooks/useGuestForm';
import { HandBackButton } from './HandBackButton';

interface Props {
  project: Project;
  induction: Induction;
  held: InductionPass | undefined;
  onIssued(passId: string): Promise<void>;
  /** Above the induction. */
  children: ReactNode;
}

// The device's owner is not the one who is filling this in.
const NO_SUGGESTIONS = { autoComplete: 'off', autoCorrect: false } as const;

export function GuestForm(props: Props) {
  const { project, induction, held, onIssued, children } = props;
  const { form, wordingId, reworded } = useGuestForm(
    project,
    induction,
    held,
    onIssued,
  );
  const [drawing, setDrawing] = useState(false);
  return (
    <FormScreen
      title="Site induction"
      subtitle={project.name}
      actions={<HandBackButton />}
      still={drawing}
      pinned={
        reworded && (
          <Notice
            tone="hold"
            text="The induction has changed. Read it, and sign again."
          />
        )
      }
      form={form}
      submitLabel="Finish and sign in"
    >
      {children}
      <Card>
        <Words>{induction.contentText}</Words>
      </Card>
      {induction.questions.length > 0 && <SectionLabel text="Questions" />}
      {induction.questions.map(({ text }, index) => {
        const { error, ...answer } = bound<string, InductionForm>(
          form,
          answerName(index),
        );
        return (
          <Card key={index} flagged={!!error}>
            <Labelled error={error}>
              <Words kind="strong">{text}</Words>
              <Chips
                label={text}
                choices={Object.entries(ANSWERS)}
                {...answer}
              />
            </Labelled>
          </Card>
        );
      })}
      <SectionLabel text="Your details" />
      <FormField
        form={form}
        name="personName"
        input={{ ...NO_SUGGESTIONS, autoCapitalize: 'words' }}
      />
      <NameField
        list="firms"
        atGate
        label="Company"
        projectId={project.id}
        {...NO_SUGGESTIONS}
        {...bound<string, InductionForm>(form, 'company')}
      />
      <FormField
        form={form}
        name="phone"
        input={{ ...NO_SUGGESTIONS, inputMode: 'tel' }}
      />
      <SectionLabel text="Signature" />
      <SignatureBox
        key={wordingId}
        error={form.errors.signature}
        onDrawing={setDrawing}
        onChange={png => form.set('signature', png ?? '')}
      />
      <Words kind="small" ink="quiet">
        {SIGNING_MEANS}
      </Words>
    </FormScreen>
  );
}
