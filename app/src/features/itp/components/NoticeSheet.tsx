import { counted, type ReleaseRequest } from '@site-records/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckField } from '../../../components/fields/CheckField';
import { FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { SearchField } from '../../../components/fields/SearchField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import type { OtherLotsOf } from '../application/requests';
import { useGiveNotice, type Asking } from '../hooks/useGiveNotice';
import { useContact, useOtherLots } from '../hooks/useRequest';

const MOST_SHOWN = 40;

function OtherLots({
  of,
  value,
  onChange,
}: {
  of: OtherLotsOf;
  value: string[];
  onChange(itpIds: string[]): void;
}) {
  const lots = useOtherLots(of);
  const [query, setQuery] = useState('');
  const sought = query.trim().toLowerCase();
  const found = (lots ?? []).filter(({ name }) =>
    name.toLowerCase().includes(sought),
  );
  const shown = found.slice(0, MOST_SHOWN);
  const tick = (itpIds: string[], ticked: boolean) =>
    onChange([
      ...value.filter(id => !itpIds.includes(id)),
      ...(ticked ? itpIds : []),
    ]);
  return (
    <Labelled label="Other lots in the same notice">
      {(lots?.length ?? 0) > MOST_SHOWN && (
        <SearchField
          placeholder="Search lots"
          value={query}
          onChange={setQuery}
        />
      )}
      <View>
        {shown.length > 1 && (
          <CheckField
            label={`All ${shown.length} below`}
            value={shown.every(({ itpId }) => value.includes(itpId))}
            onChange={ticked =>
              tick(
                shown.map(lot => lot.itpId),
                ticked,
              )
            }
          />
        )}
        {shown.map(({ itpId, name }) => (
          <CheckField
            key={itpId}
            label={name}
            value={value.includes(itpId)}
            onChange={ticked => tick([itpId], ticked)}
          />
        ))}
      </View>
      {lots && (found.length > MOST_SHOWN || !found[0]) && (
        <Words kind="small" ink="quiet">
          {found[0]
            ? `Search to see the other ${found.length - MOST_SHOWN}.`
            : 'No other lot is waiting for this notice.'}
        </Words>
      )}
    </Labelled>
  );
}

interface Props extends Asking {
  title: string;
  /** Set where other lots of this template can join the notice. */
  templateId?: string;
  onClose(): void;
}

function NoticeForm(props: Props & { contact: ReleaseRequest | null }) {
  const { title, about, projectId, templateId, contact, onClose } = props;
  const { form, length } = useGiveNotice(props, contact, onClose);
  const { party, email, otherLots } = form.values;
  const [adding, setAdding] = useState(false);
  const { itpId, stageId } = about;
  const lots = otherLots[0]
    ? ` for ${counted(otherLots.length + 1, 'lot')}`
    : '';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      bar={
        <SubmitBar
          form={form}
          label={`${email ? 'Send' : 'Save'} notice${lots}`}
        />
      }
    >
      <DraftNotice form={form} />
      {!props.party && <FormField form={form} name="party" />}
      <FormField form={form} name="name" input={{ autoCapitalize: 'words' }} />
      <FormField
        form={form}
        name="email"
        hint="They get a link, and need no account. Leave it empty to share the link yourself."
        input={{
          value: email ?? '',
          autoComplete: 'off',
          onChange: typed => form.set('email', typed || null),
        }}
      />
      {!!stageId && (
        <>
          <FormField form={form} name="inspectAt" projectId={projectId} />
          {length && (
            <View className="flex-row">
              <Pill label={length.text} tone={length.short ? 'hold' : 'pass'} />
            </View>
          )}
          <FormField form={form} name="noticeHours" />
        </>
      )}
      <FormField form={form} name="message" />
      {!!stageId &&
        !!templateId &&
        (adding || otherLots[0] ? (
          <OtherLots
            of={{ projectId, templateId, itpId, stageId, party }}
            value={otherLots}
            onChange={itpIds => form.set('otherLots', itpIds)}
          />
        ) : (
          <Button
            kind="link"
            icon={Plus}
            label="Add other lots"
            onPress={() => setAdding(true)}
          />
        ))}
    </Sheet>
  );
}

/** Asks an outside party to release, witness or approve. */
export function NoticeSheet(props: Props) {
  const contact = useContact(props.projectId, props.party);
  return contact === undefined ? null : (
    <NoticeForm {...props} contact={props.replaces ?? contact} />
  );
}
