import { locationType } from '@site-records/domain';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { LocationFilter } from '../../../components/FilterPill';
import { FoldedWithdrawn } from '../../../components/Folded';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { useRecordList } from '../../../hooks/useRecords';
import { useParams } from '../../../navigation/useGo';
import { RegisterHeading } from '../../itp';
import { LotKey, LotRow } from '../components/LotCells';
import { useLotGrid } from '../hooks/useLotGrid';

function WithdrawnLocations({ onOpen }: { onOpen(id: string): void }) {
  const { projectId } = useParams<'Lots'>();
  const { data: withdrawn = [] } = useRecordList(locationType, {
    projectId,
    withdrawn: 'only',
  });
  return (
    <FoldedWithdrawn count={withdrawn.length}>
      {withdrawn.map(({ id, name, withdrawnReason }) => (
        <RowCard
          key={id}
          title={name}
          detail={withdrawnReason}
          onPress={() => onOpen(id)}
        />
      ))}
    </FoldedWithdrawn>
  );
}

export function LotsScreen() {
  const grid = useLotGrid();
  const { rows, layout, paging, any, where, filter } = grid;
  const gridded = !!rows?.length;
  const started = layout.columns.length > 0;
  return (
    <ListScreen
      wide
      joined
      title="Lots"
      subtitle={grid.subtitle}
      onBack={grid.back}
      actions={
        any && (
          <IconButton
            icon={MapPinPlus}
            label="Add locations"
            onPress={grid.add}
          />
        )
      }
      pinned={
        any && (
          <View className="-mb-3">
            <View className="flex-row flex-wrap gap-x-2">
              {where && <LocationFilter {...where} />}
              {filter.choices.length > 1 && (
                <View className="max-w-full">
                  <Chips label="Show" {...filter} />
                </View>
              )}
            </View>
            {gridded && (
              <RegisterHeading
                layout={layout}
                paging={paging}
                rows="Location"
                columns="templates"
              />
            )}
          </View>
        )
      }
      read={grid.read}
      rows={rows}
      keyOf={row => row.id}
      renderRow={row => (
        <LotRow
          row={row}
          layout={layout}
          startable={filter.value === 'all'}
          openItpId={grid.openItpId}
          onOpen={grid.openLocation}
          onOpenCell={grid.openCell}
        />
      )}
      footer={
        <>
          {gridded && <LotKey rows={layout.titled ? [] : rows} />}
          <WithdrawnLocations onOpen={grid.openLocation} />
        </>
      }
      empty={
        any ? (
          <NothingYet
            icon={Grid3x3}
            title="No lots match"
            advice="Choose All to see every lot."
          />
        ) : (
          <NothingYet
            icon={Grid3x3}
            title="No locations yet"
            advice="Type or paste the job’s blocks, levels and units, or its chainages. Each lot that you start an ITP on is added too."
          >
            <Button kind="plain" label="Add locations" onPress={grid.add} />
          </NothingYet>
        )
      }
      bar={
        <View className="flex-row gap-2">
          <Button
            kind={started ? 'plain' : 'main'}
            icon={Plus}
            label="Start ITPs"
            onPress={grid.start}
            className="grow"
          />
          {started && (
            <Button
              label="Conformance report"
              onPress={grid.report}
              className="shrink grow"
            />
          )}
        </View>
      }
    />
  );
}
