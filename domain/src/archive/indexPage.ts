import { fileType } from '../files';
import { counted, dotted, grouped } from '../records';
import { formatDay, siteDateTime } from '../time';
import { ageKey, titleOf } from './catalogue';
import type { PlacedFile, TypeFolder } from './layout';
import {
  OMISSION_REASONS,
  ROOT_FILES,
  UNSYNCED_WARNING,
  type ArchiveManifest,
} from './manifest';
import type { DateRange } from './selection';

/** One project's part of the page, or the company's own. */
export interface IndexSection {
  title: string;
  detail: string;
  folders: readonly TypeFolder[];
  sheets: readonly { name: string; path: string }[];
}

const STYLE = `
:root{color-scheme:light dark;--quiet:#475569;--line:#e2e8f0;--link:#2563eb;--hold:#b45309}
@media(prefers-color-scheme:dark){:root{--quiet:#cbd5e1;--line:#334155;--link:#60a5fa;--hold:#fbbf24}}
body{font:16px/1.5 system-ui,sans-serif;max-width:52rem;margin:2rem auto;padding:0 1.5rem;overflow-wrap:anywhere}
h1,h2,h3{line-height:1.25;margin:0}h2{margin-top:2.5rem}h3{font-size:1rem;margin-top:1rem}
p{margin:.25rem 0 1rem}p,small{color:var(--quiet)}a{color:var(--link)}
ul{margin:.25rem 0 1rem;padding-left:1.25rem}li{padding:.15rem 0}
summary{cursor:pointer;padding:.6rem 0}
body>details{border:1px solid var(--line);border-radius:1rem;padding:.1rem 1rem;margin:.75rem 0}
body>details>summary{font-weight:600}body>.missing{border:2px solid var(--hold)}
details details summary{padding:.25rem 0;color:var(--quiet)}h3+ul{margin-bottom:0}details details:last-child{margin-bottom:.75rem}`;

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);

const link = (path: string, text: string) =>
  `<a href="${escaped(path.split('/').map(encodeURIComponent).join('/'))}">${escaped(text)}</a>`;

const fileItem = ({ path, caption, date, sealed }: PlacedFile) =>
  `<li>${link(path, caption)} <small>${dotted(sealed && 'Sealed PDF', formatDay(date))}</small></li>\n`;

export function rangeInWords({ from, to }: DateRange): string {
  if (from && to) {
    return `${formatDay(from)} to ${formatDay(to)}`;
  }
  if (from) {
    return `From ${formatDay(from)}`;
  }
  return to ? `Up to ${formatDay(to)}` : 'All dates';
}

function* listed(files: readonly PlacedFile[]) {
  if (files.length > 0) {
    yield '<ul>';
    for (const file of files) {
      yield fileItem(file);
    }
    yield '</ul>';
  }
}

/** A record's sealed PDFs in plain view, with the photos and signatures behind them folded away. */
function* subjectPart(files: readonly PlacedFile[]) {
  const subject = files[0]?.subject;
  const title = subject?.type === fileType ? '' : titleOf(subject);
  yield title ? `<h3>${escaped(title)}</h3>` : '';
  const sealed = files.filter(file => file.sealed);
  const rest = files.filter(file => !file.sealed);
  if (sealed.length > 0 && rest.length > 0) {
    yield* listed(sealed);
    yield `<details><summary>${counted(rest.length, 'other file')}</summary>`;
    yield* listed(rest);
    yield '</details>';
  } else {
    yield* listed(files);
  }
}

const folderOf = ({ path }: PlacedFile) => path.slice(0, path.lastIndexOf('/'));

const hasSeals = ({ files }: TypeFolder) => files.some(file => file.sealed);

function* folderPart(folder: TypeFolder, omitted: ReadonlySet<string>) {
  const files = folder.files.filter(file => !omitted.has(file.id));
  if (files.length > 0) {
    yield `<details${hasSeals(folder) ? ' open' : ''}><summary>${escaped(folder.name)} <small>${counted(files.length, 'file')}</small></summary>\n`;
    const byAge = grouped(files, file => ageKey(file.subject));
    const oldestFirst = [...byAge.keys()]
      .sort()
      .flatMap(key => byAge.get(key) ?? []);
    for (const some of grouped(oldestFirst, folderOf).values()) {
      yield* subjectPart(some);
    }
    yield '</details>\n';
  }
}

function* sectionPart(
  { title, detail, folders, sheets }: IndexSection,
  id: string,
  omitted: ReadonlySet<string>,
) {
  yield `<h2 id="${id}">${escaped(title)}</h2><p>${escaped(detail)}</p>\n`;
  for (const folder of [...folders].sort(
    (a, b) =>
      Number(hasSeals(b)) - Number(hasSeals(a)) ||
      b.files.length - a.files.length,
  )) {
    yield* folderPart(folder, omitted);
  }
  yield `<details><summary>Spreadsheets <small>${counted(sheets.length, 'file')}</small></summary><ul>`;
  yield* sheets.map(({ name, path }) => `<li>${link(path, name)}</li>\n`);
  yield '</ul></details>\n';
}

function* omissionsPart({ omissions }: ArchiveManifest) {
  if (omissions.length > 0) {
    yield `<details class="missing" open><summary>Not included <small>${counted(omissions.length, 'file')}</small></summary><ul>`;
    for (const { what, reason } of omissions) {
      yield `<li>${escaped(what)} <small>${OMISSION_REASONS[reason]}</small></li>\n`;
    }
    yield '</ul></details>\n';
  }
}

/** A page that needs no script and no connection: from project, to lot, to PDF. */
export function* indexPage(
  manifest: ArchiveManifest,
  sections: readonly IndexSection[],
  timeZone: string,
) {
  const title = escaped(`${manifest.company}: site records`);
  const about = dotted(
    rangeInWords(manifest),
    `Exported by ${manifest.exportedBy}, ${siteDateTime(manifest.exportedAt, timeZone)} (${timeZone})`,
  );
  yield `<!doctype html>
<html lang="en-AU"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title><style>${STYLE}</style></head><body>
<h1>${title}</h1><p>${escaped(about)}</p>
${manifest.synced ? '' : `<p><strong>${UNSYNCED_WARNING}</strong></p>`}
<p>Unzip the whole archive before following these links. ${link(ROOT_FILES.sums, ROOT_FILES.sums)} holds the hash of every file.</p>\n<ul>`;
  yield* sections.map(
    (one, index) => `<li><a href="#s${index}">${escaped(one.title)}</a></li>`,
  );
  yield '</ul>\n';
  yield* omissionsPart(manifest);
  const omitted = new Set(manifest.omissions.map(one => one.id));
  for (const [index, section] of sections.entries()) {
    yield* sectionPart(section, `s${index}`, omitted);
  }
  yield '</body></html>\n';
}
