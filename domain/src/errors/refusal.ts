/** An error that a user can meet: an HTTP status, a stable code and what to tell them. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

const fixed = (status: number, code: string, message: string) => () =>
  new Refusal(status, code, message);

const explained = (status: number, code: string) => (message: string) =>
  new Refusal(status, code, message);

/** Every refusal of the app and the API. */
export const refuse = {
  malformed: explained(400, 'malformed'),
  codeNotRecognised: fixed(401, 'code_not_recognised', 'Code not recognised'),
  signedOut: fixed(401, 'signed_out', 'Your session has ended. Sign in again.'),
  removed: fixed(401, 'removed', 'You are no longer in this company.'),
  broughtBack: fixed(
    401,
    'brought_back',
    'You are back in this company. Sign in again.',
  ),
  notAllowed: explained(403, 'not_allowed'),
  noCompany: fixed(403, 'no_company', 'Create or join a company first.'),
  signUpClosed: fixed(
    403,
    'sign_up_closed',
    'This server takes no new companies. Ask your site manager to invite you.',
  ),
  wrongSetupCode: fixed(
    403,
    'wrong_console_code',
    'Setup code not recognised. The server prints it when it starts.',
  ),
  wrongRestoreCode: fixed(
    403,
    'wrong_console_code',
    'Restore code not recognised, or already used. The server prints a fresh one when it starts.',
  ),
  projectDeleted: fixed(
    403,
    'project_deleted',
    'This project has been deleted. Nothing can be added unless an admin restores it.',
  ),
  keptInDeletedProject: fixed(
    409,
    'project_deleted',
    'This project has been deleted. Your work is kept with it, and will be erased with it unless an admin restores it.',
  ),
  projectErased: fixed(
    403,
    'project_erased',
    'This project was deleted and has since been erased. Your work stays on this device, where you can share it.',
  ),
  linkExpired: fixed(403, 'link_expired', 'This link has expired.'),
  notFound: (what: string) =>
    new Refusal(404, 'not_found', `${what} was not found.`),
  conflict: explained(409, 'conflict'),
  alreadySigned: explained(409, 'already_signed'),
  restored: fixed(
    409,
    'restored',
    'The server was restored from a backup. Pull before you push.',
  ),
  deviceCopied: fixed(
    409,
    'device_copied',
    'This device does not know all that was sent under its id. Push again under a new one.',
  ),
  tooLarge: explained(413, 'too_large'),
  badRange: fixed(416, 'bad_range', 'The file has no such range of bytes.'),
  invalid: explained(422, 'invalid'),
  notReadyToSign: explained(422, 'not_ready_to_sign'),
  badFile: explained(422, 'bad_file'),
  noBytes: fixed(
    422,
    'no_bytes',
    'No bytes with this size and sha256 have arrived.',
  ),
  waitingFor: (what: string) =>
    new Refusal(424, 'waiting', `Waiting for ${what}.`),
  tooManyRequests: fixed(
    429,
    'too_many_requests',
    'Too many tries. Wait a few minutes, then try again.',
  ),
  tooManyCodesToday: fixed(
    429,
    'too_many_requests',
    'This email has tried 100 codes in a day. Try again tomorrow.',
  ),
  serverFault: fixed(
    500,
    'server_fault',
    'The server could not do that. Nothing was lost; try again.',
  ),
  appTooOld: fixed(
    426,
    'app_too_old',
    'Update the app to sync. Your work is safe on this device.',
  ),
  teamUnconfirmed: fixed(
    503,
    'team_unconfirmed',
    'The server was restored from a backup. You can sync again once an admin has confirmed the team.',
  ),
  serverFull: fixed(
    507,
    'server_full',
    "The server's disk is full. Tell whoever runs it. Your work is safe on this device.",
  ),
  unavailable: explained(503, 'unavailable'),
};
