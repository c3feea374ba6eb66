import {
  field,
  formatAtSite,
  memberType,
  siteOffset,
} from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useFieldsForm } from '../../hooks/useFieldsForm';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import type { Signature } from '../../infrastructure/files/keepSignature';
import { Button } from '../Button';
import { FormField } from '../fields/FormField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Words } from '../Words';
import { SignatureBox } from './SignatureBox';

const fields = { signerName: field.text('Name') };

interface Props {
  title: string;
  /** What signing does, such as "Once signed, this stage cannot be changed." */
  consequence: string;
  /** The button's words, where signing locks nothing. */
  signLabel?: string;
  timeZone: string;
  /** Whether signing also sends it. */
  sends?: boolean;
  onSign(signature: Signature): Promise<unknown>;
  onClose(): void;
  /** What is being signed, above the name. */
  children?: ReactNode;
}

function SignForm({
  name,
  title,
  consequence,
  signLabel,
  timeZone,
  sends,
  onSign,
  onClose,
  children,
}: Props & { name: string }) {
  const now = useNow();
  const [drawing, setDrawing] = useState(false);
  const form = useFieldsForm({
    fields,
    initial: { signerName: name, png: null as string | null },
    async onSubmit({ signerName, png }) {
      if (!png) {
        throw new Error('Draw your signature in the box first.');
      }
      await onSign({ signerName, png });
      onClose();
    },
  });
  const time = formatAtSite(now, timeZone, 'ddd D MMM YYYY, h:mm a');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      still={drawing}
      bar={
        <>
          {!!form.failure && <Notice tone="fail" text={form.failure} />}
          <Button
            icon={sends ? Send : Lock}
            label={signLabel ?? (sends ? 'Sign and send' : 'Sign and lock')}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <FormField form={form} name="signerName" />
      <SignatureBox
        onChange={png => form.set('png', png)}
        onDrawing={setDrawing}
      />
      <Words kind="caption" ink="quiet">
        {`${time} (UTC${siteOffset(now, timeZone)}). ${consequence}`}
      </Words>
    </Sheet>
  );
}

/** Takes a name and a signature for something that is about to be locked. */
export function SignSheet(props: Props) {
  const me = useRecord(memberType, useDevice().account.memberId);
  return me.isPending ? null : (
    <SignForm {...props} name={me.data?.displayName ?? ''} />
  );
}
