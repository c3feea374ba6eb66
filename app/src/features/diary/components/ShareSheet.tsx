import { counted, DIARY_REPORTS } from '@site-records/domain';
import { Chips } from '../../../components/Chips';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { SubmitBar } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import type { DaySheetProps } from '../hooks/useDayForms';
import { useShareDiary } from '../hooks/useShareDiary';

const HOLDS = {
  diary: 'Each day with its photos, sign-off and addenda.',
  delays: 'Hours lost by cause, with each day’s evidence.',
  labour: 'Hours by firm and day, with plant.',
};

export function ShareSheet({
  today,
  ...props
}: DaySheetProps & { today: string }) {
  const { form, unsent, presets, preset, choosePreset } = useShareDiary(
    props,
    today,
  );
  return (
    <Sheet
      title="Share a PDF"
      onClose={props.onClose}
      bar={
        <>
          {!!unsent && (
            <Notice
              tone="hold"
              text={`${counted(unsent, 'picture')} not yet uploaded, from this device or another, would print as missing.`}
            />
          )}
          <SubmitBar
            form={form}
            label={unsent ? 'Share anyway' : 'Share PDF'}
          />
        </>
      }
    >
      <Labelled hint={HOLDS[form.values.report]}>
        <Chips
          label="Report"
          choices={Object.entries(DIARY_REPORTS).map(
            ([key, { title }]) => [key, title] as const,
          )}
          {...bound<string>(form, 'report')}
        />
      </Labelled>
      <Chips
        label="Days"
        choices={presets}
        value={preset}
        onChange={choosePreset}
      />
      <FormField form={form} name="first" />
      <FormField form={form} name="last" />
      <Words kind="caption" ink="quiet">
        The server makes the PDF from what has synced, so this needs a signal.
      </Words>
    </Sheet>
  );
}
