import { STARTER_TEMPLATES } from '@site-records/domain';
import { useMemo } from 'react';
import { useGo } from '../../../navigation/useGo';

export function useStarters() {
  const go = useGo();
  return {
    starters: useMemo(
      () => STARTER_TEMPLATES.map(one => ({ key: one.key, ...one.wording() })),
      [],
    ),
    open: (starter: string) => go.to('TemplateEditor', { starter }),
    back: go.back,
  };
}
