import FileUp from 'lucide-react-native/icons/file-up';
import { useAddPdf } from '../../hooks/useAddPdf';
import { Button } from '../Button';
import { DropTarget } from '../DropTarget';
import { PdfRow } from '../media/PdfRow';
import { Labelled, type FieldProps } from './Labelled';

interface Props extends FieldProps<string | null> {
  projectId: string;
  kind?: 'pdf' | 'drawing';
}

export function PdfField({
  label,
  value,
  onChange,
  error,
  hint,
  projectId,
  kind = 'pdf',
}: Props) {
  const add = useAddPdf(projectId, kind, id => onChange(id));
  return (
    <DropTarget onDrop={() => add.run()}>
      <Labelled label={label} error={error} hint={hint}>
        {!!value && <PdfRow id={value} title={label} />}
        <Button
          kind="plain"
          icon={FileUp}
          label={value ? 'Choose another PDF' : 'Choose PDF'}
          busy={add.busy}
          onPress={add.run}
        />
      </Labelled>
    </DropTarget>
  );
}
