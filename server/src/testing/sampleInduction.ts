import { inductionPath } from '@site-records/domain';
import { signatureBytes } from './sampleJob';

export const QUESTIONS = [
  { text: 'Must you wear a hard hat?', answerYes: true },
  { text: 'May you move a guardrail?', answerYes: false },
];

/** A project with an induction, made by `admin`. `path` is what its QR code leads to. */
export async function sampleInduction(admin, name = 'Harbour Townhouses') {
  const projectId = await admin.create('project', {
    name,
    timeZone: 'Australia/Sydney',
  });
  const inductionId = await admin.create('induction', {
    projectId,
    contentText: 'Wear a hard hat.\nLeave guardrails in place.',
    questions: QUESTIONS,
  });
  const path = inductionPath(await admin.one('project', projectId));
  return { projectId, inductionId, path };
}

/** A worker's browser at a site's link. It keeps its cookie, and follows the redirect after a form. */
export function webVisitor(link) {
  const visitor = {
    link,
    cookie: '',
    async open(body) {
      const reply = await fetch(visitor.link, {
        method: body ? 'POST' : 'GET',
        body: body && new URLSearchParams(body),
        headers: { cookie: visitor.cookie },
        redirect: 'manual',
      });
      const page = await reply.text();
      if (reply.status !== 303) {
        return { status: reply.status, page };
      }
      [visitor.cookie] = reply.headers.get('set-cookie').split(';');
      return visitor.open();
    },
    /** The form on their page, rightly answered and signed. */
    async filledForm(personName, more = {}) {
      const { page } = await visitor.open();
      const hidden = name =>
        new RegExp(`name="${name}"\\s+value="(induct|renew|[\\w-]{36})"`).exec(
          page,
        )[1];
      return {
        do: hidden('do'),
        attempt: hidden('attempt'),
        wordingId: hidden('wordingId'),
        personName,
        company: 'Sample Steel',
        answer1: 'yes',
        answer2: 'no',
        signature: `data:image/png;base64,${(await signatureBytes()).toString('base64')}`,
        ...more,
      };
    },
    induct: async (personName, more) =>
      visitor.open(await visitor.filledForm(personName, more)),
    passCode: () => visitor.cookie.slice('pass='.length),
  };
  return visitor;
}
