import { limitsText } from '@site-records/domain';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import type { TabProps } from './ImportColumns';

/** The limits that the criteria seem to state, to accept or leave. */
export function ImportLimits({ preview }: TabProps) {
  const { items, accepted, accept } = preview.limits;
  const back = () => preview.setTab('stages');
  const all = accepted === items.length;
  return (
    <ListScreen
      title="Suggested limits"
      subtitle={`${accepted} of ${items.length} accepted`}
      onBack={back}
      rows={items}
      keyOf={({ item }) => item.id}
      renderRow={({ item, limits, on }) => (
        <Card className="gap-1 px-4 pb-1 pt-4">
          <Words kind="strong">{item.text}</Words>
          <Words kind="small" ink="quiet">
            {item.criteria}
          </Words>
          <CheckField
            label={`Take a reading: ${limitsText(limits)}`}
            spoken={`${item.text}: ${limitsText(limits)}`}
            value={on}
            onChange={wanted => accept([item.id], wanted)}
          />
        </Card>
      )}
      bar={<Button label="Done" onPress={back} />}
    >
      <Notice text="An accepted limit asks for a reading on site, and checks it. The criteria stay as written.">
        <Button
          kind="link"
          label={all ? 'Clear all' : 'Accept all'}
          onPress={() =>
            accept(
              items.map(({ item }) => item.id),
              !all,
            )
          }
        />
      </Notice>
    </ListScreen>
  );
}
