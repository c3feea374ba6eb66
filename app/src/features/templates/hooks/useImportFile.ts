import { checkImportSize } from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { messageOf } from '../../../infrastructure/api/serverApi';
import { useGo } from '../../../navigation/useGo';
import { readImport, type ImportReading } from '../application/readImport';

export function useImportFile() {
  const { documents } = useDevice().platform;
  const [file, setFile] = useState<{ uri: string; reading: ImportReading }>();
  const [refusal, setRefusal] = useState<string>();
  const choose = useAction(async () => {
    const picked = await documents.pick('any');
    if (!picked) {
      return;
    }
    try {
      checkImportSize(picked.size);
      const bytes = await documents.read(picked, picked.size);
      setFile({
        uri: picked.uri,
        reading: await readImport(picked.name, bytes),
      });
    } catch (error) {
      setFile(undefined);
      setRefusal(`${picked.name}: ${messageOf(error)}`);
    }
  });
  return { file, refusal, choose, back: useGo().back };
}
