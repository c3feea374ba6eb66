import { LIMITS } from '@site-records/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { Button } from '../Button';
import { DropTarget } from '../DropTarget';
import { PhotoStrip } from '../media/PhotoStrip';
import { Labelled, type FieldProps } from './Labelled';

interface Props extends FieldProps<string[]> {
  projectId: string;
  most?: number;
}

export function PhotosField({
  label,
  value,
  onChange,
  error,
  hint,
  projectId,
  most = LIMITS.itemPhotos,
}: Props) {
  const add = useAddPhotos(projectId, most - value.length, ids =>
    onChange([...value, ...ids]),
  );
  return (
    <DropTarget onDrop={() => add.run('library')}>
      <Labelled label={label} error={error} hint={hint}>
        <PhotoStrip
          ids={value}
          onRemove={id => onChange(value.filter(other => other !== id))}
          onReplace={(id, copyId) =>
            onChange(value.map(one => (one === id ? copyId : one)))
          }
        />
        {value.length < most && (
          <View className="flex-row gap-2">
            <Button
              kind="plain"
              icon={Camera}
              label="Take photo"
              busy={add.busy}
              onPress={() => add.run('camera')}
              className="flex-1"
            />
            <Button
              kind="plain"
              icon={Images}
              label="Library"
              spoken="Choose from library"
              onPress={() => add.run('library')}
              className="flex-1"
            />
          </View>
        )}
      </Labelled>
    </DropTarget>
  );
}
