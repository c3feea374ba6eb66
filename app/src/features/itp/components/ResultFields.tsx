import {
  counted,
  dotted,
  formatDay,
  limitsText,
  TEST_OUTCOMES,
  type TestOutcome,
} from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { CheckField } from '../../../components/fields/CheckField';
import { FormField } from '../../../components/fields/FormField';
import { NumberField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';
import { SignSheet } from '../../../components/media/SignSheet';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { useSiteZone } from '../../../hooks/useRecords';
import { useSiteToday } from '../../../hooks/useSiteToday';
import type { SampleToEnter } from '../application/testResults';
import { findingOf, isJudged, type ResultsForm } from '../hooks/useResultsForm';
import { OUTCOME_LOOKS } from './outcomeLooks';
import { testLook } from './resultLooks';

interface Props {
  entry: ResultsForm;
  projectId: string;
}

export function ReportFields({ entry: { form }, projectId }: Props) {
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FormField form={form} name="laboratory" />
        </View>
        <View className="flex-1">
          <FormField form={form} name="reportNumber" />
        </View>
      </View>
      <FormField form={form} name="reportId" projectId={projectId} />
      {(!form.values.reportId || form.values.photoIds.length > 0) && (
        <FormField form={form} name="photoIds" projectId={projectId} />
      )}
    </>
  );
}

const OUTCOMES = Object.entries(TEST_OUTCOMES) as [TestOutcome, string][];

/** One awaited value. Left blank, it stays awaited. */
export function SampleCard({
  entry,
  projectId,
  sample,
}: Props & { sample: SampleToEnter }) {
  const { measurement, due } = sample;
  const today = useSiteToday(projectId);
  const typed = entry.typedFor(sample);
  const { finding, problem } = findingOf(sample, typed);
  const title = dotted(sample.name, sample.sample);
  const untested = typed.outcome === 'na';
  const limits = measurement && limitsText(measurement);
  const late = !!due && due < today;
  return (
    <Card
      testID="sample"
      flagged={entry.form.tried && !!problem}
      className="gap-1 px-4 pb-2 pt-3"
    >
      <Words kind="strong">{title}</Words>
      <Words kind="small" ink={late ? 'hold-ink' : 'quiet'}>
        {dotted(
          limits && `Limit: ${limits}`,
          due && `${late ? 'Was due' : 'Due'} ${formatDay(due, 'ddd D MMM')}`,
        )}
      </Words>
      {measurement && !untested && (
        <View className="flex-row items-center gap-2 pt-1">
          <View className="flex-1">
            <NumberField
              unlabelled
              label={title}
              placeholder="Value"
              unit={measurement.unit}
              value={typed.reading}
              onChange={reading => entry.type(sample, { reading })}
            />
          </View>
          <Words ink="quiet">{measurement.unit}</Words>
          {isJudged(sample) && finding?.outcome && (
            <Pill {...OUTCOME_LOOKS[finding.outcome]} />
          )}
        </View>
      )}
      {isJudged(sample) ? (
        (untested || typed.reading === null) && (
          <CheckField
            label="Not tested"
            value={untested}
            onChange={on => entry.type(sample, { outcome: on ? 'na' : null })}
          />
        )
      ) : (
        <Chips<TestOutcome | null>
          label={`Outcome of ${title}`}
          choices={OUTCOMES}
          value={typed.outcome}
          onChange={next =>
            entry.type(sample, {
              outcome: next === typed.outcome ? null : next,
            })
          }
        />
      )}
      {(untested || finding?.outcome === 'fail' || !!typed.note) && (
        <TextField
          unlabelled
          multiline
          label={`Note on ${title}`}
          placeholder={untested ? 'Why was it not tested?' : 'Note'}
          value={typed.note}
          onChange={note => entry.type(sample, { note })}
        />
      )}
      {entry.form.tried && !!problem && (
        <Words role="alert" kind="label" ink="fail-ink">
          {problem}
        </Words>
      )}
    </Card>
  );
}

export function SignResultsSheet({ entry, projectId }: Props) {
  const timeZone = useSiteZone(projectId);
  const entered = entry.signing?.entered;
  return entered && timeZone ? (
    <SignSheet
      title={`Sign ${counted(entered.length, 'result')}`}
      consequence="A signed result can be corrected only by signing another."
      timeZone={timeZone}
      onSign={entry.sign}
      onClose={entry.stopSigning}
    >
      {entered.map((one, at) => (
        <View key={one.key} className="gap-1">
          {one.lot !== entered[at - 1]?.lot && (
            <Words kind="label">{one.lot}</Words>
          )}
          <View className="flex-row items-center gap-2">
            <Words kind="small" ink="quiet" className="flex-1">
              {dotted(one.name, one.sample)}
            </Words>
            <Pill {...testLook(one)} />
          </View>
        </View>
      ))}
    </SignSheet>
  ) : null;
}
