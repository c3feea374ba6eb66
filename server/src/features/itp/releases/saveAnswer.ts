import {
  answerFormFields,
  imposeAnswer,
  linkHolderActor,
  MOST_ANSWERS,
  newId,
  objectSchema,
  PLAIN_WORDS,
  PNG_DATA_URI,
  refuse,
  Refusal,
  releaseRequestType,
  sameValue,
  type AnswerForm,
  type ReleaseAnswer,
  type ReleaseRequest,
  type ShownLine,
} from '@site-records/domain';
import type { ServerContext } from '../../../context';
import { withDrawnSignature } from '../../../files/drawnSignature';
import type { LedgerTransaction } from '../../../storage/ledger';
import { applySteps } from '../../../sync/applySteps';
import type { Link } from './links';
import { readSubject } from './readSubject';
import { shownLines } from './subject';
import { noSuchLink, openVisit } from './visit';

/** What a page posted. */
export interface SentAnswer {
  form: AnswerForm;
  signature: string;
  /** The hashes of the lines that it showed. */
  seen: string;
  /** How many answers it showed. */
  after: string;
  /** By field name. */
  errors: Record<string, string>;
}

export const seenIn = (shown: readonly ShownLine[]) =>
  shown.map(line => line.hash).join('.');

const formSchema = objectSchema(answerFormFields).prefs({
  ...PLAIN_WORDS,
  abortEarly: false,
});

const NOTE_NEEDED: Record<string, string> = {
  conditions: 'Say what the conditions are.',
  refuse: 'Say why.',
};

const PICTURE = new RegExp(`^${PNG_DATA_URI}[\\w+/=]+$`);

export function readAnswer(sent: URLSearchParams): SentAnswer {
  const entered = (name: string) =>
    (sent.get(name) ?? '').replaceAll('\r\n', '\n').trim();
  const form = Object.fromEntries(
    Object.keys(answerFormFields).map(name => [name, entered(name)]),
  ) as AnswerForm;
  const { details = [] } = formSchema.validate(form).error ?? {};
  const errors = Object.fromEntries(
    details.map(({ path, message }) => [path[0], message]),
  );
  if (!form.note && Object.hasOwn(NOTE_NEEDED, form.decision)) {
    errors.note = NOTE_NEEDED[form.decision];
  }
  // Words beside a plain release would be conditions that nobody is held to.
  if (form.note && form.decision === 'release') {
    errors.note = 'Choose the answer with conditions, or clear this box.';
  }
  const signature = PICTURE.test(entered('signature'))
    ? entered('signature')
    : '';
  if (!signature) {
    errors.signature = 'Sign in the box.';
  }
  const [seen, after] = [entered('seen'), entered('after')];
  return { form, signature, seen, after, errors };
}

/** `changed`: the page no longer shows what is there, so nothing was kept. */
export type Outcome = 'kept' | 'changed';

const isRepeat = ({ answers }: ReleaseRequest, { form, after }: SentAnswer) =>
  answers.slice(Number(after)).some(one => sameValue(one, { ...one, ...form }));

async function keepAnswer(
  tx: LedgerTransaction,
  { link, id }: { link: Link; id: string },
  sent: SentAnswer,
  keepSignature: () => string,
): Promise<Outcome> {
  const request = (await openVisit(tx, link)).requests.find(
    one => one.id === id,
  );
  const subject = request && (await readSubject(tx, request));
  if (!request || !subject) {
    throw noSuchLink();
  }
  if (isRepeat(request, sent)) {
    return 'kept';
  }
  const { locked, accepted, notReady, recordIds } = subject;
  if (accepted || request.answers.some(one => one.late)) {
    throw refuse.conflict(
      'An answer has already been given by this link, and it stands. To change it, speak to whoever asked you.',
    );
  }
  const shown = shownLines(subject);
  // What is signed cannot be shown again to be answered, and a refusal of it must not be lost.
  if (!locked && (notReady || sent.seen !== seenIn(shown))) {
    return 'changed';
  }
  if (request.answers.length >= MOST_ANSWERS) {
    throw refuse.invalid(
      `A request takes ${MOST_ANSWERS} answers. Ask for a new link.`,
    );
  }
  const answer: ReleaseAnswer = {
    ...sent.form,
    id: newId(),
    at: new Date().toISOString(),
    signatureImageId: keepSignature(),
    mailedTo: link.sharedBy ? null : request.email,
    sharedBy: link.sharedBy,
    late: locked,
  };
  tx.put(releaseRequestType, {
    ...request,
    openedAt: request.openedAt ?? answer.at,
    answers: [...request.answers, answer],
    shown,
  });
  if (!locked) {
    const actor = linkHolderActor({ ...request, recordIds });
    await applySteps(tx, subject.stepsFor(answer), actor, 'Link');
  } else if (answer.decision !== 'release') {
    const put = tx.put.bind(tx);
    await imposeAnswer(request, answer, { reader: tx, put });
  }
  return 'kept';
}

/** An answer that is sent twice counts once. */
export async function saveAnswer(
  context: ServerContext,
  link: Link,
  request: ReleaseRequest,
  sent: SentAnswer,
): Promise<Outcome | { badSignature: string }> {
  const drawn = {
    actor: linkHolderActor({ ...request, recordIds: [] }),
    projectId: request.projectId,
    dataUri: sent.signature,
  };
  try {
    return await withDrawnSignature(context, drawn, (tx, keep) =>
      keepAnswer(tx, { link, id: request.id }, sent, keep),
    );
  } catch (error) {
    if (error instanceof Refusal && error.code === 'bad_file') {
      return { badSignature: error.message };
    }
    throw error;
  }
}
