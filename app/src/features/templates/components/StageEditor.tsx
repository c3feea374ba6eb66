import type { Stage } from '@site-records/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { bound } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { blankItem } from '../application/saveTemplate';
import type { TemplateForm } from '../hooks/useTemplateEditor';

interface RowProps {
  form: TemplateForm;
  listPath: string;
  index: number;
  name: string;
}

function RowButtons({ form, listPath, index, name }: RowProps) {
  const { value: rows, onChange } = bound<unknown[]>(form, listPath);
  const others = rows.filter((_, at) => at !== index);
  const raised = [
    ...others.slice(0, index - 1),
    rows[index],
    ...others.slice(index - 1),
  ];
  return (
    <View className="flex-row">
      <IconButton
        icon={ArrowUp}
        ink="quiet"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => onChange(raised)}
      />
      <IconButton
        icon={Trash}
        ink="quiet"
        label={`Delete ${name}`}
        disabled={rows.length === 1}
        onPress={() => onChange(others)}
      />
    </View>
  );
}

export function StageEditor({
  form,
  stage,
  index,
}: {
  form: TemplateForm;
  stage: Stage;
  index: number;
}) {
  const path = `stages.${index}`;
  const number = index + 1;
  return (
    <Card className="gap-1 p-4">
      <TextField
        label={`Stage ${number} title`}
        {...bound<string>(form, `${path}.title`)}
      />
      <View className="flex-row justify-between">
        <CheckField
          label="Hold point"
          spoken={`Stage ${number} is a hold point`}
          {...bound<boolean>(form, `${path}.holdPoint`)}
        />
        <RowButtons
          form={form}
          listPath="stages"
          index={index}
          name={`stage ${number}`}
        />
      </View>
      {stage.items.map((item, at) => {
        const name = `${number}.${at + 1}`;
        return (
          <View key={item.id} className="gap-1 border-t border-border pt-3">
            <TextField
              label={`Item ${name}`}
              {...bound<string>(form, `${path}.items.${at}.text`)}
            />
            <View className="flex-row justify-between">
              <CheckField
                label="Photo required"
                spoken={`Photo required for item ${name}`}
                {...bound<boolean>(form, `${path}.items.${at}.photoRequired`)}
              />
              <RowButtons
                form={form}
                listPath={`${path}.items`}
                index={at}
                name={`item ${name}`}
              />
            </View>
          </View>
        );
      })}
      <Button
        kind="link"
        icon={Plus}
        label="Add item"
        spoken={`Add item to stage ${number}`}
        onPress={() => form.set(`${path}.items`, [...stage.items, blankItem()])}
      />
    </Card>
  );
}
