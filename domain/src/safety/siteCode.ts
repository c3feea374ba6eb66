import type { Project } from '../projects';

export const INDUCTION_PAGES = '/public/induction';

/** What the site's QR code holds, after the server's address. */
export const inductionPath = ({ companyId, id, inductionCode }: Project) =>
  `${INDUCTION_PAGES}/${companyId}/${id}/${inductionCode}`;

/** A code as it was typed, without the case, spaces and dashes that people and keyboards add. */
export const bareCode = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\s\u200b\u2010-\u2015-]/g, '')
    .toUpperCase();

/** Whether `text` is the site's code or its link. A replaced code has expired, as has that of a project that is not active. */
export const opensSite = (project: Project, text: string): boolean =>
  project.status === 'active' &&
  (bareCode(text) === bareCode(project.inductionCode) ||
    text.trim().endsWith(inductionPath(project)));
