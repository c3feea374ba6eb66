import {
  field,
  limitsText,
  testOutcomeOf,
  testResultType,
  type TestOutcome,
  type TypedNumber,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import {
  signResults,
  type Finding,
  type LabReport,
  type SampleToEnter,
} from '../application/testResults';

/** A finding as it is being typed. */
export interface Typed {
  reading: TypedNumber;
  outcome: TestOutcome | null;
  note: string;
}

const BLANK: Typed = { reading: null, outcome: null, note: '' };

/** Whether its limits decide its outcome. Otherwise the signer does. */
export const isJudged = ({ measurement }: SampleToEnter) =>
  !!measurement && !!limitsText(measurement);

/** What the typing comes to, or what it lacks. Neither, where nothing is typed. */
export function findingOf(
  sample: SampleToEnter,
  { reading, outcome, note }: Typed,
): { finding?: Finding; problem?: string } {
  if (outcome === 'na') {
    return note.trim()
      ? { finding: { reading: null, outcome, note: note.trim() } }
      : { problem: 'Say why it was not tested' };
  }
  if (typeof reading === 'string') {
    return { problem: 'The value must be a number' };
  }
  if (reading === null && !outcome) {
    return {};
  }
  if (sample.measurement && reading === null) {
    return { problem: 'Enter its value' };
  }
  const judged = isJudged(sample)
    ? testOutcomeOf({ ...sample, reading, outcome: null })
    : outcome;
  return judged
    ? { finding: { reading, outcome: judged, note: note.trim() } }
    : { problem: 'Choose Pass or Fail' };
}

interface Options {
  draftKey: string;
  projectId: string;
  samples: readonly SampleToEnter[];
  /** For a correction: what it replaces, and starts from. */
  correcting?: {
    ids: string[];
    report: LabReport;
    found: Record<string, Typed>;
  };
  onSigned(ids: string[], findings: readonly Finding[]): void;
}

const fields = {
  ...testResultType.fields,
  correctionReason: field.text('Reason for the correction', { long: true }),
};

/** One laboratory report and the values on it, up to their signature. */
export function useResultsForm(options: Options) {
  const { draftKey, projectId, samples, correcting, onSigned } = options;
  const device = useDevice();
  const [signing, setSigning] = useState<{
    report: LabReport;
    entered: (SampleToEnter & Finding)[];
  } | null>(null);
  const form = useDraftForm(draftKey, {
    fields,
    keepsDraft: true,
    initial: {
      laboratory: '',
      reportNumber: '',
      reportId: null as string | null,
      photoIds: [] as string[],
      ...correcting?.report,
      ...(correcting && { correctionReason: '' }),
      found: correcting?.found ?? {},
    },
    async onSubmit({ found, ...report }) {
      const read = samples.map(sample => ({
        sample,
        ...findingOf(sample, found[sample.key] ?? BLANK),
      }));
      const faulty = read.find(one => one.problem);
      const entered = read.flatMap(({ sample, finding }) =>
        finding ? [{ ...sample, ...finding }] : [],
      );
      if (faulty) {
        const { name, sample } = faulty.sample;
        throw new Error(
          `${[name, sample].filter(Boolean).join(', ')}: ${faulty.problem}.`,
        );
      }
      if (entered.length === 0) {
        throw new Error('Enter at least one value first.');
      }
      if (
        !report.reportId &&
        !report.photoIds[0] &&
        entered.some(one => one.outcome !== 'na')
      ) {
        throw new Error(
          'Add the laboratory’s report first, as a PDF or photos.',
        );
      }
      setSigning({
        report: { ...report, correctsIds: correcting?.ids },
        entered,
      });
    },
  });
  const { found } = form.values;
  const typedFor = (sample: SampleToEnter) => found[sample.key] ?? BLANK;
  return {
    form,
    typedFor,
    count: samples.filter(one => findingOf(one, typedFor(one)).finding).length,
    type: (sample: SampleToEnter, change: Partial<Typed>) =>
      form.set('found', {
        ...found,
        [sample.key]: { ...typedFor(sample), ...change },
      }),
    signing,
    stopSigning: () => setSigning(null),
    async sign(signature: Signature) {
      const { report, entered = [] } = signing ?? {};
      if (report) {
        const ids = await signResults(
          device,
          projectId,
          report,
          entered,
          signature,
        );
        await form.eraseDraft();
        onSigned(ids, entered);
      }
    },
  };
}

export type ResultsForm = ReturnType<typeof useResultsForm>;
