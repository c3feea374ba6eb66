import type { FileKind } from '@site-records/domain';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { describeFile } from '../../infrastructure/files/fileService';
import type { LocalRecords } from '../../infrastructure/records/localRecords';
import { IconButton } from '../Button';
import { WithdrawPartButton } from '../records/WithdrawPartButton';
import { PdfRow } from './PdfRow';
import { PhotoStrip } from './PhotoStrip';
import { StoredImage } from './StoredImage';

const readKinds = (records: LocalRecords, ids: readonly string[]) =>
  Promise.all(ids.map(async id => (await describeFile(records, id))?.kind));

interface Props {
  label: string;
  ids: readonly string[];
  /** What they may be. One that has not been heard of yet is taken for the first. */
  kinds: readonly FileKind[];
  onRemove?(id: string): void;
  onReplace?(id: string, copyId: string): void;
}

/** Files of any kind: photos as thumbnails, PDFs as rows, and signatures as they were drawn. */
export function StoredFiles({ label, ids, kinds, onRemove, onReplace }: Props) {
  const known = useRead(readKinds, ids).data;
  const those = (...wanted: (FileKind | undefined)[]) =>
    ids.filter((_, index) => wanted.includes(known?.[index] ?? kinds[0]));
  return (
    <>
      <PhotoStrip
        ids={those('photo')}
        onRemove={onRemove}
        onReplace={onReplace}
      />
      {those('pdf', 'drawing').map((id, index) => (
        <View key={id} className="flex-row items-center gap-1">
          <View className="flex-1">
            <PdfRow id={id} title={`PDF ${index + 1}`} />
          </View>
          <WithdrawPartButton id={id} what={`PDF ${index + 1}`} />
          {onRemove && (
            <IconButton
              icon={X}
              label={`Remove PDF ${index + 1}`}
              onPress={() => onRemove(id)}
            />
          )}
        </View>
      ))}
      {those('signature').map(id => (
        <StoredImage
          key={id}
          id={id}
          label={label}
          fit="contain"
          className="h-28 w-full rounded-xl border border-border bg-white"
        />
      ))}
    </>
  );
}
