import { holdingWords } from '@site-records/domain';
import { useState } from 'react';
import { useRead } from '../../../hooks/useRead';
import { useParams } from '../../../navigation/useGo';
import { readPasses } from '../application/readInductions';

export function usePasses() {
  const { projectId } = useParams<'Passes'>();
  const [query, setQuery] = useState('');
  const read = useRead(readPasses, projectId);
  const matches = holdingWords(query);
  return {
    projectId,
    read,
    rows: read.data?.filter(pass =>
      matches(pass.personName, pass.company, pass.phone),
    ),
    search: { value: query, onChange: setQuery },
  };
}
