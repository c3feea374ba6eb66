import {
  dotted,
  formatDay,
  placeInDiary,
  siteClock,
} from '@site-records/domain';
import Search from 'lucide-react-native/icons/search';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/fields/SearchField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { SectionLabel } from '../../../components/SectionLabel';
import { Waiting } from '../../../components/Waiting';
import { EntryCard } from '../components/EntryCard';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useDiarySearch } from '../hooks/useDiarySearch';

function DiarySearch({ project, onBack }: ProjectProps) {
  const { asked, found, total, read, ...search } = useDiarySearch(project);
  const stillReading = asked && !search.isWhole;
  return (
    <ListScreen
      title="Search diary"
      subtitle={project.name}
      onBack={onBack}
      pinned={
        <SearchField
          autoFocus
          placeholder="Supplier, lot, person, any word"
          value={search.query}
          onChange={search.setQuery}
        />
      }
      read={read}
      rows={found}
      keyOf={placeInDiary}
      renderRow={line => (
        <EntryCard
          testID="found entry"
          look={search.lookOf(line.kind)}
          title={line.title}
          detail={line.detail}
          photoIds={line.photoIds}
          byline={dotted(
            formatDay(line.date, 'ddd D MMM YYYY'),
            line.at && siteClock(line.at, project.timeZone),
            line.byName,
          )}
          onPress={() => search.openDay(line.date, line.key)}
        />
      )}
      empty={
        stillReading ? undefined : (
          <NothingYet
            icon={Search}
            title={asked ? 'Nothing found' : 'Search every day'}
            advice={
              asked
                ? 'An entry must hold every word. Try fewer.'
                : 'Entries, notes, weather, crews and plant, with or without signal.'
            }
          />
        )
      }
      footer={
        <>
          {!!found && total > found.length && (
            <Button kind="plain" label="Show more" onPress={search.showMore} />
          )}
          {!!found && stillReading && <Waiting read={read} />}
        </>
      }
    >
      {total > 0 && (
        <SectionLabel
          text={stillReading ? 'Found so far' : 'Newest first'}
          count={total}
        />
      )}
    </ListScreen>
  );
}

export const DiarySearchScreen = forProject(DiarySearch);
