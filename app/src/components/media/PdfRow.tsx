import { dotted, MEGABYTE } from '@site-records/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import { useFileFacts } from '../../hooks/useFile';
import { useGo } from '../../navigation/useGo';
import { RowCard } from '../Card';
import { Pill } from '../Pill';

/** A stored PDF, with its "not uploaded" badge. A tap opens it. */
export function PdfRow({
  id,
  title,
  detail,
}: {
  id: string;
  title: string;
  detail?: string;
}) {
  const go = useGo();
  const facts = useFileFacts(id);
  const size = facts
    ? `${Math.max(0.1, facts.size / MEGABYTE).toFixed(1)} MB`
    : undefined;
  return (
    <RowCard
      icon={FileText}
      title={title}
      detail={dotted(facts?.name, detail ?? size)}
      onPress={() => go.to('Pdf', { fileId: id, title })}
    >
      {facts !== undefined && !facts?.uploaded && (
        <Pill tone="hold" icon={CloudUpload} label="Not uploaded" />
      )}
    </RowCard>
  );
}
