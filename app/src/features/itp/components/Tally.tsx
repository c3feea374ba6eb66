import {
  caveatTexts,
  counted,
  tallyCaveats,
  tallyResults,
  type ChecklistItem,
  type ItemResult,
} from '@site-records/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { OUTCOME_LOOKS } from './outcomeLooks';

interface Props {
  items: readonly ChecklistItem[];
  results: readonly ItemResult[];
  /** Says what failed, in place of the count. */
  failures?: string;
}

/** What is about to be signed, in figures. A failed item is never hidden. */
export function Tally({ items, results, failures }: Props) {
  const { pass, fail, na, photos } = tallyResults(results);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {pass > 0 && <Pill {...OUTCOME_LOOKS.pass} label={`${pass} pass`} />}
        {fail > 0 && <Pill {...OUTCOME_LOOKS.fail} label={`${fail} fail`} />}
        {na > 0 && <Pill label={`${na} N/A`} />}
        {caveatTexts(tallyCaveats(items, results)).map(label => (
          <Pill key={label} tone="hold" label={label} />
        ))}
        {photos > 0 && (
          <Pill icon={ImageIcon} label={counted(photos, 'photo')} />
        )}
      </View>
      {fail > 0 && (
        <Notice
          text={`${failures ?? `${counted(fail, 'item')} failed.`} The PDF will say so.`}
        />
      )}
    </>
  );
}
