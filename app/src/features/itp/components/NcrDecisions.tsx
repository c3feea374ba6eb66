import {
  DISPOSITIONS,
  dotted,
  ncrTitle,
  siteDateTime,
  type Ncr,
  type NcrDecision,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { TextField } from '../../../components/fields/TextField';
import { IconTile } from '../../../components/Icon';
import { SignSheet } from '../../../components/media/SignSheet';
import { Words } from '../../../components/Words';
import { useMemberNames } from '../../../hooks/useRecords';
import type { NcrView } from '../hooks/useNcr';

interface CardProps {
  decision: NcrDecision;
  /** Whether it is the decider's last word on the NCR as it now reads. */
  stands: boolean;
  timeZone: string;
}

export function DecisionCard({ decision, stands, timeZone }: CardProps) {
  const { approved, name, company, note, at, by, link } = decision;
  const nameOf = useMemberNames();
  const byLink = link?.mailedTo
    ? `By a link mailed to ${link.mailedTo}`
    : `By a link that ${nameOf(link?.sharedBy)} shared`;
  const tone = approved ? 'pass' : 'fail';
  return (
    <Card className="flex-row gap-3 p-4">
      <IconTile
        of={approved ? BadgeCheck : Ban}
        tone={stands ? tone : 'quiet'}
      />
      <View className="flex-1 gap-0.5">
        <Words kind="strong">{`${approved ? 'Approved' : 'Refused'} by ${dotted(name, company)}`}</Words>
        {!!note && <Words selectable>{note}</Words>}
        <Words kind="caption" ink="quiet">
          {dotted(
            link ? byLink : `From the account of ${nameOf(by)}`,
            siteDateTime(at, timeZone),
          )}
        </Words>
        {!stands && (
          <Words kind="tag" ink="quiet">
            No longer stands: the NCR or the decision has changed since.
          </Words>
        )}
      </View>
    </Card>
  );
}

interface SheetProps {
  view: NcrView;
  seen: Ncr;
  timeZone: string;
}

const proposalText = ({ disposition, proposal }: Ncr) =>
  dotted(disposition && DISPOSITIONS[disposition], proposal);

export function DecideSheet({ view, seen, timeZone }: SheetProps) {
  const [choice, setChoice] = useState<'approve' | 'refuse'>('approve');
  const [note, setNote] = useState('');
  const approved = choice === 'approve';
  return (
    <SignSheet
      title={ncrTitle(seen)}
      signLabel={approved ? 'Sign and approve' : 'Sign and refuse'}
      consequence="It counts only while the NCR reads as it does now."
      timeZone={timeZone}
      onSign={signature =>
        view.decide({ approved, note: note.trim() }, signature)
      }
      onClose={view.closeSheet}
    >
      <Words>{proposalText(seen)}</Words>
      <Chips<typeof choice>
        label="Decision"
        value={choice}
        onChange={setChoice}
        choices={[
          ['approve', 'Approve'],
          ['refuse', 'Refuse'],
        ]}
      />
      <TextField
        multiline
        label={approved ? 'Note' : 'Reason'}
        value={note}
        onChange={setNote}
      />
    </SignSheet>
  );
}

export function CloseNcrSheet({ view, seen, timeZone }: SheetProps) {
  return (
    <SignSheet
      title={`Close ${ncrTitle(seen)}`}
      consequence="Once signed, this NCR cannot be changed."
      timeZone={timeZone}
      onSign={view.close}
      onClose={view.closeSheet}
    >
      <Words>{proposalText(seen)}</Words>
      <Words kind="small" ink="quiet">
        {seen.action}
      </Words>
    </SignSheet>
  );
}
