import {
  canonicalJson,
  type ReleaseAnswer,
  type ShownLine,
} from '@site-records/domain';
import type { Html } from '../../../publicPages/html';
import { sha256Of } from '../../../storage/sha256';
import type { Step } from '../../../sync/applySteps';

/** One card of the page, such as a checklist's item. */
export interface SubjectLine {
  id: string;
  label: string;
  /** Its state in a few words, to say later what it was. */
  summary: string;
  pill?: { text: string; tone: 'pass' | 'hold' | 'fail' | 'quiet' };
  paragraphs: string[];
  table?: Html;
  /** The only files that the link reaches. */
  photoIds: string[];
}

/** What a request asks about, as its link's holder may see it now. */
export interface Subject {
  /** The records that an answer changes. */
  recordIds: string[];
  /** Under its title: "Slab on ground, ITP-007 rev C". */
  detail: string;
  lines: SubjectLine[];
  /** Why it cannot be answered yet. */
  notReady?: string;
  /** Whether their answer by this link stands. */
  accepted: boolean;
  /** Whether it is signed, so that no answer can change it. */
  locked: boolean;
  pdfId: string | null;
  /** What an answer does to those records, as the link's holder. */
  stepsFor(answer: ReleaseAnswer): Step[];
}

export const shownLines = ({ lines }: Subject): ShownLine[] =>
  lines.map(line => ({
    id: line.id,
    label: line.label,
    summary: line.summary,
    hash: sha256Of(
      canonicalJson({ ...line, photoIds: [...line.photoIds].sort() }),
    ).slice(0, 16),
  }));
