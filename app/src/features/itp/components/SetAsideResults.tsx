import { counted, dotted, type Itp } from '@site-records/domain';
import Archive from 'lucide-react-native/icons/archive';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useByline } from '../../../hooks/useByline';
import { useRead } from '../../../hooks/useRead';
import { readSetAside } from '../application/moveItp';
import { LockedItem } from './LockedItem';

export function SetAsideNotice({ itp, onOpen }: { itp: Itp; onOpen(): void }) {
  const results = useRead(readSetAside, itp.id).data ?? [];
  const failed = results.filter(one => one.outcome === 'fail').length;
  return results.length > 0 ? (
    <Notice
      tone={failed > 0 ? 'hold' : 'quiet'}
      icon={Archive}
      text={`${counted(results.length, 'result')} set aside from another version${failed > 0 ? `, ${failed} failed` : ''}`}
      onPress={onOpen}
    />
  ) : null;
}

/** What was recorded on items that the ITP no longer has, under the words that they had. */
export function SetAsideResults({ itp }: { itp: Itp }) {
  const results = useRead(readSetAside, itp.id).data ?? [];
  const byline = useByline(itp.projectId);
  return (
    <>
      {results.length > 0 && (
        <SectionLabel text="Results set aside" count={results.length} />
      )}
      {results.map((result, index) => (
        <LockedItem
          key={index}
          projectId={itp.projectId}
          number={`${result.stageTitle}:`}
          item={{ ...result.item, laterDays: undefined }}
          result={result}
        >
          <Words kind="caption" ink="quiet">
            {dotted(
              `Version ${result.templateVersion}`,
              result.recordedBy &&
                result.recordedAt &&
                byline(result.recordedBy, result.recordedAt),
            )}
          </Words>
        </LockedItem>
      ))}
    </>
  );
}
