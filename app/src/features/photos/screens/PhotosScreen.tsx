import { counted } from '@site-records/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen } from '../../../components/ListScreen';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { NothingYet } from '../../../components/NothingYet';
import { GalleryFilters } from '../components/GalleryFilters';
import { PhotoRow } from '../components/PhotoRow';
import { ShownOn } from '../components/ShownOn';
import { useGallery } from '../hooks/useGallery';

function Bar({
  ids,
  chosen,
  setChosen,
  share,
  add,
}: ReturnType<typeof useGallery>) {
  return chosen ? (
    <View className="flex-row gap-2">
      <Button
        kind="plain"
        label="Cancel"
        onPress={() => setChosen(null)}
        className="flex-1"
      />
      <Button
        kind={chosen.length > 0 ? 'main' : 'blocked'}
        icon={Share}
        label={
          chosen.length > 0
            ? `Share ${counted(chosen.length, 'photo')}`
            : 'Share'
        }
        busy={share.busy}
        onPress={share.run}
        className="flex-[2]"
      />
    </View>
  ) : (
    <View className="flex-row gap-2">
      {ids.length > 0 && (
        <Button
          kind="plain"
          icon={SquareCheck}
          label="Select"
          onPress={() => setChosen([])}
          className="flex-1"
        />
      )}
      <Button
        icon={Camera}
        label="Add photos"
        onPress={add}
        className="flex-1"
      />
    </View>
  );
}

export function PhotosScreen() {
  const gallery = useGallery();
  const { ids, openId, filtered, change, close } = gallery;
  const { search } = gallery.filters;
  const searching = search !== undefined;
  return (
    <>
      <ListScreen
        wide
        joined
        title="Photos"
        subtitle={gallery.subtitle}
        onBack={gallery.back}
        actions={
          <IconButton
            icon={searching ? X : Search}
            label={searching ? 'End search' : 'Search photos'}
            onPress={() => change({ search: searching ? undefined : '' })}
          />
        }
        pinned={
          <View className="gap-1">
            {searching && (
              <SearchField
                autoFocus
                placeholder="Search captions, notes and items"
                value={search}
                onChange={text => change({ search: text })}
              />
            )}
            <GalleryFilters {...gallery} />
          </View>
        }
        read={gallery.read}
        rows={gallery.rows}
        keyOf={row => row.ids[0] ?? ''}
        renderRow={row => (
          <PhotoRow
            {...row}
            across={gallery.across}
            chosen={gallery.chosen}
            onPress={gallery.press}
          />
        )}
        empty={
          <NothingYet
            icon={Images}
            title={filtered ? 'No photos match' : 'No photos yet'}
            advice={
              filtered
                ? 'Try fewer words, or other dates, locations and sources.'
                : 'Photos on ITPs, defects and the diary all show here.'
            }
          />
        }
        bar={<Bar {...gallery} />}
      />
      {!!openId && ids.includes(openId) && (
        <PhotoViewer
          ids={ids}
          first={ids.indexOf(openId)}
          title="Photo"
          About={ShownOn}
          onLast={gallery.read.showMore}
          onClose={close}
        />
      )}
    </>
  );
}
