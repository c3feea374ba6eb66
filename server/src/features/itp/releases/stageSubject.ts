import {
  cellOutside,
  cellText,
  columnHeading,
  counted,
  detailText,
  dotted,
  isAwaited,
  itpStageResultType,
  itpType,
  limitsText,
  linkHolderActor,
  OUTCOMES,
  outsideCount,
  photosOf,
  planNumber,
  readFamily,
  readingText,
  resultsByItem,
  resultsFingerprint,
  rowsText,
  shownTo,
  stageNumberIn,
  stageResultId,
  tableLimits,
  unfinishedItems,
  type ChecklistItem,
  type Countersignature,
  type ItemResult,
  type ItemTable,
  type Itp,
  type RecordReader,
  type ReleaseAnswer,
  type ReleaseRequest,
  type TableRow,
} from '@site-records/domain';
import { html } from '../../../publicPages/html';
import type { Subject, SubjectLine } from './subject';

const TONES = { pass: 'pass', fail: 'fail', na: 'quiet' } as const;

function tableOf(table: ItemTable, rows: readonly TableRow[]) {
  const columns = table.columns.filter(({ kind }) => kind !== 'photo');
  const heads = columns.map(one => html`<th>${columnHeading(one)}</th>`);
  const cells = (row: TableRow) =>
    columns.map(one =>
      cellOutside(row, one)
        ? html`<td class="fail">${cellText(row, one)} (outside)</td>`
        : html`<td>${cellText(row, one)}</td>`,
    );
  // prettier-ignore
  return html`<table><tr>${heads}</tr>${rows.map(row => html`<tr>${cells(row)}</tr>`)}</table>`;
}

function itemLine(
  item: ChecklistItem,
  number: string,
  result: ItemResult | undefined,
): SubjectLine {
  const { measurement, table } = item;
  const { outcome, reading = null, note = '', rows } = result ?? {};
  const photoIds = result ? photosOf(result) : [];
  const read =
    reading !== null && readingText(reading, measurement?.unit ?? '');
  const limits = measurement && limitsText(measurement);
  const unfinished = isAwaited(item, result) ? 'Awaited' : 'Not done';
  const pill: SubjectLine['pill'] = outcome
    ? { text: OUTCOMES[outcome], tone: TONES[outcome] }
    : { text: unfinished, tone: 'hold' };
  return {
    id: `item ${item.id}`,
    label: `${number} ${item.text}`,
    summary: dotted(
      pill.text,
      read,
      table && rows && rowsText(table, rows.length),
      note && `“${[...note].slice(0, 200).join('')}”`,
      photoIds.length > 0 && counted(photoIds.length, 'photo'),
    ),
    pill,
    paragraphs: [
      dotted(
        read,
        limits && `limit ${limits}`,
        ...(table ? tableLimits(table) : []),
        outsideCount(item, result) > 0 && 'Outside limits',
      ),
      dotted(item.criteria, item.reference),
      note && `Note: ${note}`,
    ].filter(Boolean),
    ...(table && rows && { table: tableOf(table, rows) }),
    photoIds,
  };
}

function detailLines({ details }: Itp): SubjectLine[] {
  const paragraphs = details
    .filter(one => one.value)
    .map(one => `${one.label}: ${detailText(one)}`);
  const summary = dotted(...paragraphs);
  return summary
    ? [{ id: 'lot', label: 'Lot details', summary, paragraphs, photoIds: [] }]
    : [];
}

export async function stageSubject(
  reader: RecordReader,
  request: ReleaseRequest,
): Promise<Subject | undefined> {
  const { id: requestId, itpId, stageId, party } = request;
  const itp = await reader.get(itpType, itpId);
  const stage = itp?.stages.find(({ id }) => id === stageId);
  if (!itp || !stage || itp.withdrawn) {
    return undefined;
  }
  const recordId = stageResultId(itpId, stage.id);
  const recordIds = [recordId];
  const record = await reader.get(itpStageResultType, recordId);
  const actor = linkHolderActor({ ...request, recordIds });
  const { results = [] } =
    (record && shownTo(actor, itpStageResultType, record)) ?? {};
  const byItem = resultsByItem(results);
  const family = await readFamily(reader, itpId);
  const line = family.find(one => one.itpId === itpId);
  const prefix = `${line ? stageNumberIn(family, line, stage.id) : 1}.`;
  const left = unfinishedItems(stage.items, results).length;

  const countersignatureOf = (answer: ReleaseAnswer): Countersignature => ({
    id: answer.id,
    party,
    name: answer.name,
    company: answer.company || party,
    role: party,
    registration: answer.registration,
    signedAt: answer.at,
    signatureImageId: answer.signatureImageId,
    certificateId: null,
    covers: resultsFingerprint(results),
    link: {
      requestId,
      mailedTo: answer.mailedTo,
      sharedBy: answer.sharedBy,
      conditions: answer.decision === 'conditions' ? answer.note : '',
    },
  });

  return {
    recordIds,
    detail: dotted(itp.name, planNumber(itp), itp.reference),
    lines: [
      ...detailLines(itp),
      ...stage.items.map((item, i) =>
        itemLine(item, `${prefix}${i + 1}`, byItem.get(item.id)),
      ),
    ],
    ...((left > 0 || !record) && {
      notReady: `${left} of ${counted(stage.items.length, 'item')} still to do on site. Open this link again when they are finished.`,
    }),
    accepted: !!record?.countersignatures.some(
      ({ link }) => link?.requestId === requestId,
    ),
    locked: !!record?.locked,
    pdfId: record?.pdfId ?? null,
    stepsFor: answer =>
      answer.decision === 'refuse'
        ? []
        : [
            {
              type: itpStageResultType,
              op: 'update',
              recordId,
              payload: { countersignatures: [countersignatureOf(answer)] },
            },
          ],
  };
}
