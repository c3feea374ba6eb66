import {
  ANSWER_WORDS,
  counted,
  dotted,
  noticeGivenAt,
  noticeLength,
  type ReleaseAnswer,
  type ReleaseRequest,
} from '@site-records/domain';
import { html, type Html } from '../../../publicPages/html';
import { notice, pageFrame } from '../../../publicPages/pageFrame';
import { answerForm } from './answerForm';
import { ANSWER_STYLE } from './answerStyle';
import { PAGE_WORDS, siteMoment } from './pageWords';
import { seenIn, type SentAnswer } from './saveAnswer';
import { shownLines, type Subject, type SubjectLine } from './subject';
import type { Visit } from './visit';

export const ANSWER_SCRIPT = '/public/answer.js';

/** `path` is the link's own. */
export type PageVisit = Visit & { path: string };

const frame = ({ company, project, requests }: Visit, content: Html) =>
  pageFrame(
    PAGE_WORDS[requests[0]?.kind ?? 'hold'].title,
    dotted(company.name, project.name),
    html`${ANSWER_STYLE}${content}`,
  );

const pill = ({ text, tone }: NonNullable<SubjectLine['pill']>) =>
  html`<span class="pill ${tone}">${text}</span>`;

function inspection(request: ReleaseRequest, { project }: Visit) {
  const { inspectAt, message } = request;
  const givenAt = noticeGivenAt(request);
  const length = givenAt && noticeLength(request, givenAt);
  return html`${
    inspectAt &&
    html`<p>Inspection: ${siteMoment(inspectAt, project.timeZone)}</p>`
  }
  ${project.siteAddress && html`<p class="quiet">${project.siteAddress}</p>`}
  ${message && html`<p class="written" dir="auto">${message}</p>`}
  ${
    length &&
    html`<p>
      ${pill({ text: length.text, tone: length.short ? 'hold' : 'pass' })}
    </p>`
  }`;
}

/** Kept tight, since a stage can have 500. */
// prettier-ignore
function lineOf(line: SubjectLine, path: string, change: string | undefined) {
  const photo = (id: string, i: number) =>
    html`<a href="${path}/photos/${id}"><img src="${path}/photos/${id}?small" loading="lazy" alt="Photo ${i + 1}"></a>`;
  const paragraphs = line.paragraphs.map(text => html`<p class="quiet written" dir="auto">${text}</p>`);
  const table = line.table && html`<div class="wide" tabindex="0">${line.table}</div>`;
  const photos = !!line.photoIds[0] && html`<div class="photos">${line.photoIds.map(photo)}</div>`;
  return html`<section><div class="row"><strong dir="auto">${line.label}</strong>${line.pill && pill(line.pill)}</div>${change && html`<p class="notice hold">${change}</p>`}${paragraphs}${table}${photos}</section>`;
}

/** What has changed since the page that they sent or, failing that, since their last answer. */
function changesIn(
  { shown: before }: ReleaseRequest,
  subject: Subject,
  sent?: SentAnswer,
) {
  const now = shownLines(subject);
  const seen = new Set(sent?.seen.split('.') ?? before.map(one => one.hash));
  const earlier = new Map(before.map(one => [one.id, one]));
  const changed = now.filter(line => seen.size > 0 && !seen.has(line.hash));
  const ids = new Set(now.map(line => line.id));
  return {
    byLine: new Map(
      changed.map(({ id, summary }) => {
        const was = earlier.get(id);
        const known = was && seen.has(was.hash) && was.summary !== summary;
        return [id, known ? `Changed. It was: ${was.summary}` : 'Changed'];
      }),
    ),
    gone: before.filter(one => !ids.has(one.id)).map(one => one.label),
  };
}

const answerCard = (
  { kind }: ReleaseRequest,
  { decision, name, note, at }: ReleaseAnswer,
  timeZone: string,
) =>
  html`<section>
    <strong>${ANSWER_WORDS[kind][decision]}</strong>
    <p class="quiet">${dotted(name, siteMoment(at, timeZone))}</p>
    ${note && html`<p class="written" dir="auto">${note}</p>`}
  </section>`;

function stateOf(request: ReleaseRequest, subject: Subject, changed: boolean) {
  const last = request.answers.at(-1);
  const said = last && ANSWER_WORDS[request.kind][last.decision];
  if (last?.late) {
    return notice(
      'hold',
      `${said}. This had already been signed on site. Your answer is kept with it, and the builder is told.`,
    );
  }
  if (subject.accepted) {
    return notice('pass', `${said}. Thank you: your answer is recorded.`);
  }
  if (subject.locked) {
    return notice(
      'quiet',
      'This has been signed on site, and needs no answer. If you object or have conditions that are not shown here, you can still say so.',
    );
  }
  if (subject.notReady) {
    return notice('quiet', subject.notReady);
  }
  if (changed) {
    return notice(
      'hold',
      'This has changed since you saw it. Check what is marked, and answer again.',
    );
  }
  if (last?.decision === 'refuse') {
    return notice(
      'fail',
      `${said}. Your answer is recorded. You can answer again here once it is put right.`,
    );
  }
  return last
    ? notice('hold', 'Your earlier answer no longer counts. Answer again.')
    : request.kind === 'witness' &&
        notice('quiet', 'No answer is needed. Work goes on after this time.');
}

const isAnswered = ({ status, answers, releasedAt }: ReleaseRequest) =>
  status !== 'open' || !!releasedAt || answers.at(-1)?.decision === 'refuse';

/** Leads on to the link's other lots. */
function otherLots({ requests, path }: PageVisit, request: ReleaseRequest) {
  const next = isAnswered(request) && requests.find(one => !isAnswered(one));
  return (
    requests.length > 1 &&
    html`${next && html`<a class="button" href="${path}/${next.id}">Next: ${next.subject}</a>`}
      <a class="link" href="${path}">All ${requests.length} lots</a>`
  );
}

/** With `sent`, it shows again what was entered. */
export function answerPage(
  visit: PageVisit,
  request: ReleaseRequest,
  subject: Subject,
  sent?: SentAnswer,
): Html {
  const path = `${visit.path}/${request.id}`;
  const { accepted, locked, notReady, pdfId } = subject;
  const { byLine, gone } = changesIn(request, subject, sent);
  const changed = byLine.size + gone.length > 0;
  const last = visit.requests
    .flatMap(one => one.answers)
    .sort((a, b) => a.at.localeCompare(b.at))
    .at(-1);
  const { name = request.name, company = '', registration = '' } = last ?? {};
  const { errors = {} } = sent ?? {};
  const asks =
    !accepted && (locked ? !request.answers.at(-1)?.late : !notReady);
  const form = answerForm(
    request,
    {
      form: sent?.form ?? {
        ...{ name, company, registration },
        decision: 'release',
        note: '',
      },
      // A signature was given for what was shown.
      signature: (!changed && sent?.signature) || '',
      errors,
      seen: seenIn(shownLines(subject)),
    },
    !visit.link.sharedBy,
  );
  const answers = request.answers.map(one =>
    answerCard(request, one, visit.project.timeZone),
  );
  return frame(
    visit,
    html`${
        Object.keys(errors).length > 0
          ? notice('fail', 'Nothing is sent yet. Check what is marked below.')
          : stateOf(request, subject, changed)
      }
      ${otherLots(visit, request)}
      ${
        pdfId &&
        answers.length > 0 &&
        html`<a class="button" href="${path}/sealed.pdf">Sealed PDF</a>`
      }
      <div class="card" data-opened="${path}/opened">
        <strong dir="auto">${request.subject}</strong>
        <p class="quiet">${subject.detail}</p>
        ${inspection(request, visit)}
      </div>
      ${gone.length > 0 && notice('hold', `Taken out: ${gone.join('; ')}`)}
      <div class="card">
        ${subject.lines.map(line => lineOf(line, path, byLine.get(line.id)))}
      </div>
      ${
        answers.length > 0 &&
        html`<h2>Your answers</h2>
          <div class="card">${answers}</div>`
      }
      ${asks && form}
      <script src="${ANSWER_SCRIPT}"></script>`,
  );
}

function standingPill(request: ReleaseRequest): SubjectLine['pill'] {
  const { kind, answers, releasedAt, status } = request;
  const last = answers.at(-1);
  if (last && (releasedAt || last.decision === 'refuse')) {
    const tone = last.decision === 'refuse' ? 'fail' : 'pass';
    return { text: ANSWER_WORDS[kind][last.decision], tone };
  }
  if (status === 'closed' || releasedAt) {
    return { text: 'Signed', tone: 'quiet' };
  }
  return kind === 'witness' && !last
    ? undefined
    : { text: last ? 'Changed' : 'To answer', tone: 'hold' };
}

/** For a link that covers many lots. Each is opened, and answered, by itself. */
export function lotsPage(visit: PageVisit): Html {
  const { requests } = visit;
  const [first] = requests;
  const row = (request: ReleaseRequest) => {
    const standing = standingPill(request);
    // Relative to the link, so that 500 lots make a small page.
    // prettier-ignore
    return html`<a class="row" href="${request.id}"><b dir="auto">${request.subject}</b>${standing && pill(standing)}</a>`;
  };
  return frame(
    visit,
    html`<base href="${visit.path}/" />
      <div class="card" data-opened="${first?.id}/opened">
        <strong>${counted(requests.length, 'lot')}</strong>
        ${first && inspection(first, visit)}
      </div>
      <nav class="card lots">${requests.map(row)}</nav>
      <script src="${ANSWER_SCRIPT}"></script>`,
  );
}
