import { LIMITS } from '@site-records/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useAddPdf } from '../../hooks/useAddPdf';
import { useAddPhotos } from '../../hooks/useAddPhotos';
import { Button } from '../Button';
import { DropTarget } from '../DropTarget';
import { StoredFiles } from '../media/StoredFiles';
import { MenuSheet } from '../MenuSheet';
import { Labelled, type FieldProps } from './Labelled';

/** PDFs and photos together, such as the pages of a permit. */
export function FilesField(
  props: FieldProps<string[]> & { projectId: string },
) {
  const { label, value, onChange, error, hint, projectId } = props;
  const [choosing, setChoosing] = useState(false);
  const room = LIMITS.itemPhotos - value.length;
  const pdf = useAddPdf(projectId, 'pdf', id => onChange([...value, id]));
  const photos = useAddPhotos(projectId, room, ids =>
    onChange([...value, ...ids]),
  );
  return (
    <DropTarget
      onDrop={dropped =>
        dropped.pdf && room > 0 ? pdf.run() : photos.run('library')
      }
    >
      <Labelled label={label} error={error} hint={hint}>
        <StoredFiles
          label={label}
          ids={value}
          kinds={['pdf', 'photo']}
          onRemove={id => onChange(value.filter(other => other !== id))}
          onReplace={(id, copyId) =>
            onChange(value.map(one => (one === id ? copyId : one)))
          }
        />
        {room > 0 && (
          <Button
            kind="plain"
            icon={Paperclip}
            label="Attach a file"
            busy={pdf.busy || photos.busy}
            onPress={() => setChoosing(true)}
          />
        )}
        {choosing && (
          <MenuSheet
            title="Attach a file"
            onClose={() => setChoosing(false)}
            options={[
              { title: 'Choose PDF', onPress: pdf.run },
              { title: 'Take photo', onPress: () => photos.run('camera') },
              {
                title: 'Choose from library',
                onPress: () => photos.run('library'),
              },
            ]}
          />
        )}
      </Labelled>
    </DropTarget>
  );
}
