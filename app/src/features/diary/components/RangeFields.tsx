import { counted, DELAY_CAUSES, DIARY_REPORTS } from '@site-records/domain';
import { Chips } from '../../../components/Chips';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { SubmitBar } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import { WithInternalField } from '../../sending';
import type { useShareDiary } from '../hooks/useShareDiary';

const HOLDS = {
  diary: 'Each day with its photos, sign-ins, incidents and sign-off.',
  delays: 'Hours lost by cause, with each day’s evidence.',
  labour: 'Hours by firm and day, with plant.',
};

type Props = ReturnType<typeof useShareDiary>;

export const RangeBar = ({ form, unsent }: Props) => (
  <>
    {!!unsent && (
      <Notice
        tone="hold"
        text={`${counted(unsent, 'picture')} not yet uploaded, from this device or another, would print as missing.`}
      />
    )}
    <SubmitBar form={form} label={unsent ? 'Share anyway' : 'Share PDF'} />
  </>
);

export function RangeFields(props: Props) {
  const { form, presets, preset, choosePreset, events, chooseEvent } = props;
  return (
    <>
      <Labelled hint={HOLDS[form.values.report]}>
        <Chips
          label="Report"
          choices={Object.entries(DIARY_REPORTS).map(
            ([key, { title }]) => [key, title] as const,
          )}
          {...bound<string>(form, 'report')}
        />
      </Labelled>
      {form.values.report === 'delays' && (
        <>
          <ChoiceField
            label="Cause"
            choices={[['', 'Any cause'], ...Object.entries(DELAY_CAUSES)]}
            {...bound<string>(form, 'cause')}
            value={form.values.cause ?? ''}
          />
          {events.length > 0 && (
            <ChoiceField<string>
              label="Delay event"
              choices={[['', 'Any, or none'], ...events]}
              value={form.values.eventId ?? ''}
              onChange={chooseEvent}
            />
          )}
        </>
      )}
      <Chips
        label="Days"
        choices={presets}
        value={preset}
        onChange={choosePreset}
      />
      <FormField form={form} name="first" />
      <FormField form={form} name="last" />
      {form.values.report !== 'labour' && (
        <FormField form={form} name="withoutPhotos" />
      )}
      <WithInternalField
        projectId={props.projectId}
        {...bound<boolean>(form, 'withInternal')}
      />
      <Words kind="caption" ink="quiet">
        The server makes the PDF from what has synced, so this needs a signal.
      </Words>
    </>
  );
}
