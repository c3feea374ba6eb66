import {
  checkImportSize,
  planImport,
  type ImportPlan,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { messageOf } from '../../../infrastructure/api/serverApi';
import { useGo } from '../../../navigation/useGo';

export function useImportFile() {
  const { documents } = useDevice().platform;
  const [file, setFile] = useState<{ uri: string; plan: ImportPlan }>();
  const [refusal, setRefusal] = useState<string>();
  const choose = useAction(async () => {
    const picked = await documents.pick('any');
    if (!picked) {
      return;
    }
    try {
      checkImportSize(picked.size);
      const bytes = await documents.read(picked, picked.size);
      setFile({ uri: picked.uri, plan: planImport(picked.name, bytes) });
    } catch (error) {
      setFile(undefined);
      setRefusal(`${picked.name}: ${messageOf(error)}`);
    }
  });
  return { file, refusal, choose, back: useGo().back };
}
