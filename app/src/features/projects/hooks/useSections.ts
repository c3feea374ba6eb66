import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Files from 'lucide-react-native/icons/files';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Users from 'lucide-react-native/icons/users';
import { useActor } from '../../../hooks/useRecords';
import { offeredTo, useFeatures } from '../../../navigation/feature';

const SECTIONS = [
  { section: 'quality', title: 'Quality', icon: ClipboardCheck },
  { section: 'safety', title: 'Safety', icon: HardHat },
  { section: 'documents', title: 'Documents', icon: Files },
  { section: 'diary', title: 'Diary', icon: BookOpen },
  { section: 'reports', title: 'Reports', icon: FileText },
  { section: 'team', title: 'Team', icon: Users },
] as const;

/** The sections in which the features offer this member something. */
export function useSections() {
  const all = useFeatures().flatMap(feature => feature.sectionLinks ?? []);
  const offered = offeredTo(useActor(), all);
  return SECTIONS.map(one => ({
    ...one,
    links: offered.filter(link => link.section === one.section),
  })).filter(({ links }) => links.length > 0);
}
