import {
  formatAtSite,
  siteOffset,
  type Decision,
  type RequestKind,
} from '@site-records/domain';

interface PageWords {
  title: string;
  /** Completes "asks you to". */
  asks: string;
  choices: Record<Decision, string>;
  buttons: Record<Decision, string>;
}

const wordsFor = (title: string, asks: string, verb: string): PageWords => {
  const lower = verb.toLowerCase();
  return {
    title,
    asks,
    choices: {
      release: verb,
      conditions: `${verb} with conditions`,
      refuse: `Do not ${lower}`,
    },
    buttons: {
      release: `Sign and ${lower}`,
      conditions: `Sign and ${lower}`,
      refuse: 'Sign and send',
    },
  };
};

export const PAGE_WORDS: Record<RequestKind, PageWords> = {
  hold: wordsFor('Release a hold point', 'inspect and release', 'Release'),
  witness: wordsFor('Witness point', 'witness', 'Accept'),
  approval: wordsFor('Approval needed', 'approve', 'Approve'),
};

/** "Tue 12 Jan 2027, 9:00 am (UTC+11:00)" */
export const siteMoment = (instant: string, timeZone: string) =>
  `${formatAtSite(instant, timeZone, 'ddd D MMM YYYY, h:mm a')} (UTC${siteOffset(instant, timeZone)})`;
