import { dotted } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import type { TabProps } from './ImportColumns';

/** Possible hold points, then guesses, then the rows and columns that are not in the template. */
export function ImportLeftOut({ preview, frame }: TabProps) {
  const { holds, doubts, leftOut, columnsLeftOut, problem } = preview;
  const rows = [
    ...holds.remarks.map(row => ({ ...row, flag: 'may be a hold point' })),
    ...doubts.map(row => ({ ...row, flag: 'check this' })),
    ...[...leftOut.filter(row => !row.mayBeHold), ...columnsLeftOut].map(
      row => ({ ...row, flag: '' }),
    ),
  ].map((row, at) => ({ ...row, at }));
  return (
    <ListScreen
      {...frame}
      rows={rows}
      keyOf={row => String(row.at)}
      renderRow={({ where, text, reason, flag }) => (
        <Card flagged={!!flag} className="gap-1 p-4">
          <Words kind="tag" ink="quiet">
            {dotted(where, flag)}
          </Words>
          <Words numberOfLines={4}>{text}</Words>
          <Words kind="small" ink={flag ? 'hold-ink' : 'quiet'}>
            {reason}
          </Words>
        </Card>
      )}
      empty={
        problem ? undefined : (
          <NothingYet
            icon={CircleCheck}
            title="Nothing left out"
            advice="Every row and column is in the template."
          />
        )
      }
    >
      {rows.length > 0 && (
        <Notice
          text={`If a row belongs in the template, check what each column was read as.${holds.remarks[0] ? ' Any stage can be made a hold point under Stages.' : ''}`}
          onPress={() => preview.setTab('columns')}
        />
      )}
    </ListScreen>
  );
}
