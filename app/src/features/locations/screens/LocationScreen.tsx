import {
  dotted,
  formatDay,
  locationType,
  type SiteLocation,
} from '@site-records/domain';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { ListScreen } from '../../../components/ListScreen';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { MenuSheet } from '../../../components/MenuSheet';
import { NothingYet } from '../../../components/NothingYet';
import {
  FoldedHistory,
  RecordFooter,
} from '../../../components/records/RecordFooter';
import { WithdrawnNotice } from '../../../components/records/Withdrawal';
import { WithRecord } from '../../../components/records/WithRecord';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { DefectStatusPill } from '../../defects';
import { ItpRow } from '../../itp';
import { useLocation } from '../hooks/useLocation';

interface Row {
  key: string;
  draw(): ReactElement;
}

function section<T>(
  text: string,
  things: readonly T[],
  draw: (thing: T) => ReactElement,
  count = things.length,
): Row[] {
  const rows = things.map((thing, index) => ({
    key: `${text} ${index}`,
    draw: () => draw(thing),
  }));
  const label = {
    key: text,
    draw: () => <SectionLabel {...{ text, count }} />,
  };
  return count > 0 ? [label, ...rows] : [];
}

function rowsOf({ read: { data }, open }: ReturnType<typeof useLocation>) {
  return (
    data && [
      ...section('Inside', data.children, ({ id, name }) => (
        <RowCard icon={MapPin} title={name} onPress={() => open.location(id)} />
      )),
      ...section(
        'Photos',
        [data.photoIds],
        ids => (
          <View className="items-start">
            <PhotoStrip ids={ids} />
            <Button kind="link" label="Open in Photos" onPress={open.photos} />
          </View>
        ),
        data.photoCount,
      ),
      ...section('ITPs', data.itps, itp => (
        <ItpRow itp={itp} onOpen={open.itp} />
      )),
      ...section('Defects', data.defects, ({ id, title, location, status }) => (
        <RowCard
          title={title}
          detail={location}
          onPress={() => open.defect(id)}
        >
          <DefectStatusPill status={status} />
        </RowCard>
      )),
      ...section('Work done', data.work, ({ date, company, text }) => (
        <RowCard
          title={text}
          detail={dotted(formatDay(date), company)}
          onPress={() => open.day(date)}
        />
      )),
    ]
  );
}

function LocationPage({ record }: { record: Seen<SiteLocation> }) {
  const page = useLocation(record);
  const [adding, setAdding] = useState(false);
  const own = { type: locationType, record };
  const { withdrawn } = record;
  const { data } = page.read;
  const inUse = !data || data.itps.length + data.children.length > 0;
  return (
    <>
      <ListScreen
        title={record.name}
        subtitle={page.subtitle}
        onBack={page.back}
        actions={
          !withdrawn && (
            <>
              {!!data?.children.length && (
                <IconButton
                  icon={Grid3x3}
                  label="Show as a grid"
                  onPress={page.open.grid}
                />
              )}
              <IconButton
                icon={Pencil}
                label="Rename or move"
                onPress={page.edit}
              />
            </>
          )
        }
        pinned={withdrawn && <WithdrawnNotice {...own} />}
        read={page.read}
        rows={rowsOf(page)}
        keyOf={row => row.key}
        renderRow={row => row.draw()}
        empty={
          <NothingYet
            icon={MapPin}
            title="Nothing here yet"
            advice="ITPs, defects, photos and diary work that name this location show here."
          />
        }
        footer={inUse ? <FoldedHistory {...own} /> : <RecordFooter {...own} />}
        bar={
          !withdrawn &&
          !!data && (
            <Button
              icon={Plus}
              label="Add here"
              onPress={() => setAdding(true)}
            />
          )
        }
      >
        <ConflictNotice recordId={record.id} />
      </ListScreen>
      {adding && (
        <MenuSheet
          title="Add here"
          options={page.additions}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

export const LocationScreen = () => (
  <WithRecord type={locationType} id={useParams<'Location'>().locationId}>
    {record => <LocationPage record={record} />}
  </WithRecord>
);
