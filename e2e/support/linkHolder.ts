import { signatureBytes } from '../../server/src/testing/sampleJob';
import { dataUri } from './devices';

export const linkIn = ({ raw }) =>
  /http\S+\/public\/requests\/[\w-]+/.exec(raw)?.[0];

/** An outside party's page, fetched as a browser with no script would. */
export async function openLink(url, init) {
  const reply = await fetch(url, init);
  const markup = await reply.text();
  const hidden = name =>
    new RegExp(`name="${name}" value="([^"]*)"`).exec(markup)?.[1] ?? '';
  return {
    status: reply.status,
    url: reply.url,
    markup,
    text: markup
      .replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ')
      .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
      .replace(/\s+/g, ' '),
    asks: markup.includes('<form'),
    /** Sends this page's form, and gives the page that comes back. */
    answer: async (decision, note = '', more = {}) =>
      openLink(reply.url, {
        method: 'POST',
        body: new URLSearchParams({
          seen: hidden('seen'),
          after: hidden('after'),
          name: 'Sample Engineer',
          company: 'Sample Structures',
          signature: dataUri(await signatureBytes(), 'image/png'),
          decision,
          note,
          ...more,
        }),
      }),
  };
}
