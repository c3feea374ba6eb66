import { ANSWERS } from '@site-records/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { bound, FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import type { Site } from '../application/readInductions';
import { WithSite } from '../components/WithSite';
import { useInductionEditor } from '../hooks/useInductionEditor';

function InductionEditor({ site }: { site: Site }) {
  const { form, addQuestion, removeQuestion, back } = useInductionEditor(site);
  const { questions } = form.values;
  return (
    <FormScreen
      title={site.induction ? 'Edit induction' : 'Write induction'}
      subtitle={site.project.name}
      onBack={back}
      form={form}
      submitLabel="Save induction"
    >
      {site.induction && (
        <Notice
          tone="hold"
          text="After any change, every worker must take the induction again."
        />
      )}
      <FormField
        form={form}
        name="contentText"
        hint="Site rules, hazards, first aid and where to gather in an emergency."
        input={{ numberOfLines: 10 }}
      />
      <SectionLabel text="Questions" count={questions.length} />
      {questions.map(({ answerYes }, index) => (
        <Card key={index} className="gap-1 p-4 pb-2">
          <TextField
            multiline
            label={`Question ${index + 1}`}
            {...bound<string>(form, `questions.${index}.text`)}
          />
          <View className="flex-row items-center gap-2">
            <Words kind="label">Right answer</Words>
            <View className="flex-1">
              <Chips
                label={`Right answer to question ${index + 1}`}
                choices={Object.entries(ANSWERS)}
                value={answerYes ? 'yes' : 'no'}
                onChange={answer =>
                  form.set(`questions.${index}.answerYes`, answer === 'yes')
                }
              />
            </View>
            <IconButton
              icon={Trash}
              label={`Remove question ${index + 1}`}
              onPress={() => removeQuestion(index)}
            />
          </View>
        </Card>
      ))}
      {addQuestion && (
        <Button
          kind="plain"
          icon={Plus}
          label="Add question"
          onPress={addQuestion}
        />
      )}
    </FormScreen>
  );
}

export function EditInductionScreen() {
  return <WithSite>{site => <InductionEditor site={site} />}</WithSite>;
}
