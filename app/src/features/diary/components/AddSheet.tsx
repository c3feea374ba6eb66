import { View } from 'react-native';
import { afterClosing } from '../../../components/afterClosing';
import { Button } from '../../../components/Button';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { useAdditions } from '../hooks/useAdditions';
import type { SiteDayView } from '../hooks/useSiteDay';
import { Tile, TILE_GRID } from './Tile';

interface Props {
  view: SiteDayView;
  onClose(): void;
}

/** Grids, so that everything that can be added to a day shows without scrolling. */
export function AddSheet({ view, onClose }: Props) {
  const { own, others } = useAdditions(view);
  const closeAnd = (next: () => void) => () => {
    onClose();
    afterClosing(next);
  };
  const grid = (tiles: typeof own) => (
    <View className={TILE_GRID}>
      {tiles.map(tile => (
        <Tile key={tile.title} {...tile} onPress={closeAnd(tile.onPress)} />
      ))}
    </View>
  );
  return (
    <Sheet title="Add" onClose={onClose}>
      {grid(own)}
      {others.length > 0 && <SectionLabel text="Other records" />}
      {others.length > 0 && grid(others)}
      {view.day?.written?.status !== 'no_work' && (
        <Button
          kind="plain"
          icon={view.lookOf('noWork').icon}
          label="No work on site"
          onPress={closeAnd(view.markNoWork)}
        />
      )}
    </Sheet>
  );
}
