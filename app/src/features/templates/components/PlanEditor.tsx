import {
  detailProblems,
  headingProblems,
  MOST_LOT_DETAILS,
  MOST_PARTIES,
  newId,
  partyRole,
  removedAt,
  replacedAt,
  type LotDetail,
  type Party,
} from '@site-records/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Labelled } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import type { TemplateEditing } from '../hooks/useTemplateEditor';
import { PartySheet } from './PartySheet';
import { planLine } from './PlanSummary';

export const PLAN_TITLE = 'Parties, lot details and revision';

interface Props {
  editor: TemplateEditing;
}

function Parties({ editor }: Props) {
  const { parties } = editor.plan.value;
  const [open, setOpen] = useState<{ party?: Party }>();
  return (
    <Labelled label="Parties">
      {parties.map(party => (
        <Tappable
          key={party.name}
          role="button"
          onPress={() => setOpen({ party })}
          className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border px-3 py-1.5 active:opacity-70"
        >
          <View className="flex-1">
            <Words kind="label">{party.name}</Words>
            <Words kind="small" ink="quiet">
              {partyRole(party)}
            </Words>
          </View>
          <Icon of={ChevronRight} ink="quiet" />
        </Tappable>
      ))}
      {parties.length < MOST_PARTIES && (
        <Button
          kind="link"
          icon={Plus}
          label="Add a party"
          className="self-start"
          onPress={() => setOpen({})}
        />
      )}
      {open && (
        <PartySheet
          party={open.party}
          parties={parties}
          onChange={party => editor.plan.changeParty(open.party?.name, party)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Labelled>
  );
}

function LotDetails({ editor }: Props) {
  const { value, change } = editor.plan;
  const { details } = value;
  const [addedId, setAddedId] = useState<string>();

  function add() {
    const detail = { id: newId(), label: '', unit: '' };
    setAddedId(detail.id);
    change({ details: [...details, detail] });
  }

  return (
    <Labelled label="Details to fill in for each lot">
      {details.map((detail, at) => {
        const problems = editor.showErrors ? detailProblems(detail) : {};
        const set = (part: Partial<LotDetail>) =>
          change({ details: replacedAt(details, at, { ...detail, ...part }) });
        return (
          <View key={detail.id} className="-mr-3 flex-row items-start gap-1.5">
            <View className="flex-1">
              <TextField
                unlabelled
                label={`Lot detail ${at + 1}`}
                placeholder="Such as Mix"
                autoFocus={detail.id === addedId}
                value={detail.label}
                error={problems.label}
                onChange={label => set({ label })}
              />
            </View>
            <View className="w-16">
              <TextField
                unlabelled
                label={`Unit of lot detail ${at + 1}`}
                placeholder="Unit"
                autoCapitalize="none"
                autoCorrect={false}
                value={detail.unit}
                error={problems.unit}
                onChange={unit => set({ unit })}
              />
            </View>
            <IconButton
              icon={X}
              ink="quiet"
              label={`Remove lot detail ${at + 1}`}
              onPress={() => change({ details: removedAt(details, at) })}
            />
          </View>
        );
      })}
      {details.length < MOST_LOT_DETAILS && (
        <Button
          kind="link"
          icon={Plus}
          label="Add a lot detail"
          className="self-start"
          onPress={add}
        />
      )}
    </Labelled>
  );
}

/** What a plan says besides its stages, folded to a line until it is opened. */
export function PlanEditor({ editor }: Props) {
  const { value, change, open, toggle } = editor.plan;
  const problems = editor.showErrors ? headingProblems(value) : {};
  const line = planLine(value);
  return (
    <Card className="px-3 py-1">
      <Tappable
        role="button"
        aria-expanded={open}
        onPress={toggle}
        className="min-h-12 flex-row items-center gap-2 py-2 active:opacity-70"
      >
        <Icon of={open ? ChevronDown : ChevronRight} ink="quiet" />
        <View className="flex-1 gap-1">
          <Words kind="strong">{PLAN_TITLE}</Words>
          {!open && !!line && (
            <Words kind="small" ink="quiet" numberOfLines={2}>
              {line}
            </Words>
          )}
        </View>
      </Tappable>
      {open && (
        <View className="gap-3 px-1 pt-1">
          <View className="flex-row gap-2">
            <View className="flex-[2]">
              <TextField
                label="Document number"
                autoCapitalize="characters"
                autoCorrect={false}
                value={value.documentNumber}
                error={problems.documentNumber}
                onChange={documentNumber => change({ documentNumber })}
              />
            </View>
            <View className="flex-1">
              <TextField
                label="Revision"
                autoCapitalize="characters"
                autoCorrect={false}
                value={value.revision}
                error={problems.revision}
                onChange={revision => change({ revision })}
              />
            </View>
          </View>
          <Parties editor={editor} />
          <LotDetails editor={editor} />
        </View>
      )}
    </Card>
  );
}
