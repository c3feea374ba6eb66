import { formatAtSite, grouped, type PlacedLine } from '@site-records/domain';
import { useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { deviceTimeZone } from '../../../infrastructure/deviceTimeZone';
import { useFeatures, type TodayLook } from '../../../navigation/feature';
import { useIsShown } from '../../../navigation/panes';
import { useGo } from '../../../navigation/useGo';
import { useTodayLines } from './useTodayLines';

/** Of each kind, so that a long run of one buries no other. */
const FIRST_LINES = 3;

export type TodayRow = { key: string } & (
  | { is: 'heading'; text: string; count: number }
  | { is: 'line'; line: PlacedLine; look: TodayLook; open(): void }
  | { is: 'more'; text: string; show(): void }
);

export function useToday() {
  const go = useGo();
  const looks = useFeatures().flatMap(feature => feature.today ?? []);
  const reads = useTodayLines(useIsShown());
  const [unfolded, setUnfolded] = useState<string[]>([]);

  function rowsOfKind(key: string, look: TodayLook, all: PlacedLine[]) {
    const folds = all.length > FIRST_LINES + 1 && !unfolded.includes(key);
    const rows: TodayRow[] = (folds ? all.slice(0, FIRST_LINES) : all).map(
      line => ({
        is: 'line',
        key: `${key}/${line.key}`,
        line,
        look,
        open: () =>
          look.to
            ? go.to(...look.to(line))
            : go.toRecord(line.table, line.record),
      }),
    );
    const text = `${all.length - FIRST_LINES} more ${look.source.many}`;
    const show = () => setUnfolded([...unfolded, key]);
    return folds ? [...rows, { is: 'more' as const, key, text, show }] : rows;
  }

  function section(text: string, lines: PlacedLine[]): TodayRow[] {
    const rows = [...grouped(lines, line => line.kind)].flatMap(
      ([kind, all]) => {
        const look = looks.find(one => one.source.kind === kind);
        return look ? rowsOfKind(`${text}/${kind}`, look, all) : [];
      },
    );
    return rows.length > 0
      ? [{ is: 'heading', key: text, text, count: lines.length }, ...rows]
      : [];
  }

  const lines = reads.flatMap(read => read.data ?? []);
  const rows = [
    ...section(
      'For you',
      lines.filter(line => !line.waitingOn),
    ),
    ...section(
      'Waiting on others',
      lines.filter(line => line.waitingOn),
    ),
  ];
  const failed = reads.find(read => read.error);
  const allRead = reads.every(read => read.data);
  return {
    date: formatAtSite(useNow(), deviceTimeZone(), 'ddd D MMM'),
    rows: !failed && (allRead || rows.length > 0) ? rows : undefined,
    read: failed,
  };
}
