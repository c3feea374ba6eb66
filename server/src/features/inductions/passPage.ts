import {
  NIGHT_CHOICES,
  PASS_ADVICE,
  qrShape,
  shownPassCode,
  standingWords,
  type PassStanding,
  type Project,
} from '@site-records/domain';
import { html, type Html } from '../../publicPages/html';
import { notice, pageFrame } from '../../publicPages/pageFrame';

const action = (name: string, label: string, look = '') =>
  html`<form method="post">
    <button class="${look}" name="do" value="${name}">${label}</button>
  </form>`;

export const someoneElse = ({ pass }: PassStanding) =>
  action('forget', `Not ${pass.personName}?`, 'plain');

export const nightSignOut = ({ nightVisits }: PassStanding) =>
  nightVisits.length > 0 && action('signOut', NIGHT_CHOICES.out, 'plain');

function moves(standing: PassStanding): Html {
  if (standing.openVisits.length > 0) {
    return action('signOut', 'Sign out', 'plain');
  }
  const leaving = nightSignOut(standing);
  return leaving
    ? html`${leaving} ${action('signIn', NIGHT_CHOICES.in, 'plain')}`
    : action('signIn', 'Sign in');
}

/** The holder's own pass, with what they can do next. */
export function passPage(project: Project, standing: PassStanding): Html {
  const { pass, openVisits } = standing;
  const signedIn = openVisits.length > 0;
  const code = shownPassCode(pass.code);
  const { size, path } = qrShape(code);
  return pageFrame(
    'Induction pass',
    project.name,
    html`${notice(signedIn ? 'pass' : 'quiet', standingWords(standing, project))}
      ${moves(standing)}
      <div class="card ticket">
        <strong dir="auto">${pass.personName}</strong>
        <p class="quiet" dir="auto">${pass.company}</p>
        <svg
          role="img"
          aria-label="Pass QR code"
          viewBox="0 0 ${size} ${size}"
          shape-rendering="crispEdges"
        >
          <path d="${path}" />
        </svg>
        <p class="code">${code}</p>
        <p class="quiet">${PASS_ADVICE}</p>
      </div>
      ${someoneElse(standing)}
      <div class="second-tap"></div>`,
  );
}
