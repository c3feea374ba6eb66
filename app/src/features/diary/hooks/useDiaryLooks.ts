import FileText from 'lucide-react-native/icons/file-text';
import { useMemo } from 'react';
import { useFeatures, type DiaryLook } from '../../../navigation/feature';

const PLAIN: DiaryLook = { icon: FileText, tone: 'primary' };

/** Gives the look of any kind of entry, as its feature declares it. */
export function useDiaryLooks() {
  const features = useFeatures();
  return useMemo(() => {
    const looks = new Map(
      features.flatMap(feature => Object.entries(feature.diaryLooks ?? {})),
    );
    return (kind: string) => looks.get(kind) ?? PLAIN;
  }, [features]);
}
