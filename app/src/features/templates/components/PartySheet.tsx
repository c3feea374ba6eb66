import { LIMITS, type Party } from '@site-records/domain';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { CheckField } from '../../../components/fields/CheckField';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';

interface Props {
  /** Undefined for a new one. */
  party: Party | undefined;
  parties: readonly Party[];
  /** Null removes it. */
  onChange(party: Party | null): void;
  onClose(): void;
}

/** Items name their parties, so a name changes only once it is whole. */
export function PartySheet({ party, parties, onChange, onClose }: Props) {
  const [typed, setTyped] = useState(
    party ?? { name: '', doesWork: false, us: false },
  );
  const [error, setError] = useState<string>();
  const [removing, setRemoving] = useState(false);

  function keep() {
    const name = typed.name.trim();
    const taken = parties.some(
      one =>
        one.name !== party?.name &&
        one.name.toLowerCase() === name.toLowerCase(),
    );
    if (!name || taken) {
      return setError(
        taken ? 'Another party has this name' : 'Party is required',
      );
    }
    onChange({ ...typed, name });
    onClose();
  }

  if (party && removing) {
    return (
      <ConfirmSheet
        title={`Remove ${party.name}?`}
        consequence="Its hold and witness points come off every item, and it no longer countersigns. Inspections already started keep it."
        confirmLabel="Remove"
        onConfirm={async () => onChange(null)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={party ? 'Edit party' : 'Add a party'}
      onClose={onClose}
      bar={<Button label={party ? 'Done' : 'Add party'} onPress={keep} />}
    >
      <TextField
        label="Party"
        hint="A firm or a role, such as Engineer"
        autoFocus={!party}
        maxLength={LIMITS.textCharacters}
        value={typed.name}
        error={error}
        onChange={name => setTyped({ ...typed, name })}
      />
      <CheckField
        label="This is us"
        value={typed.us}
        onChange={us => setTyped({ ...typed, us })}
      />
      <CheckField
        label="Does the work"
        value={typed.doesWork}
        onChange={doesWork => setTyped({ ...typed, doesWork })}
      />
      <Words kind="small" ink="quiet">
        Any other party is outside, and countersigns each stage in which it
        holds an item.
      </Words>
      {party && (
        <Button
          kind="link"
          label="Remove this party"
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  );
}
