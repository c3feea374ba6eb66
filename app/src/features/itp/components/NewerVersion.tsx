import { counted, dotted, OUTCOMES, planNumber } from '@site-records/domain';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useRead } from '../../../hooks/useRead';
import { readNewerTemplate } from '../application/moveItp';
import { useMoveItp } from '../hooks/useMoveItp';

function MoveSheet({ itpId, onClose }: { itpId: string; onClose(): void }) {
  const move = useMoveItp(itpId, onClose);
  if (!move) {
    return null;
  }
  const { template, keptCount, setAside, countersigned, confirm } = move;
  const label = `Move to version ${template.version}`;
  return (
    <Sheet
      title={`${label}?`}
      onClose={onClose}
      bar={<Button label={label} busy={confirm.busy} onPress={confirm.run} />}
    >
      <Words kind="small" ink="quiet">
        {dotted(template.name, planNumber(template))}
      </Words>
      <Words>
        {keptCount + setAside.length === 0
          ? 'No results have been recorded yet.'
          : `${counted(keptCount, 'result stays', 'results stay')} in place.`}
      </Words>
      {setAside.length > 0 && (
        <Notice
          tone="hold"
          text="These items changed or are gone. Their results are set aside, and stay in the ITP’s details."
        />
      )}
      {setAside.map(({ item, outcome }, index) => (
        <Words key={index} kind="small">
          {dotted(item.text, outcome && OUTCOMES[outcome])}
        </Words>
      ))}
      {countersigned && (
        <Notice
          tone="hold"
          text="Countersignatures that covered those results will no longer count."
        />
      )}
    </Sheet>
  );
}

/** Offers the template's newest version, for as long as the ITP can move to it. */
export function NewerVersion({ itpId }: { itpId: string }) {
  const [asking, setAsking] = useState(false);
  const version = useRead(readNewerTemplate, itpId).data?.version;
  return version ? (
    <>
      <Notice
        tone="primary"
        icon={CircleArrowUp}
        text={`This template now has a version ${version}.`}
        onPress={() => setAsking(true)}
      />
      {asking && <MoveSheet itpId={itpId} onClose={() => setAsking(false)} />}
    </>
  ) : null;
}
