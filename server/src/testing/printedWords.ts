import { checkSealedPdf } from '../pdf/signature/checkSealedPdf';
import { Printer } from '../pdf/printer';
import { sealOf } from './sealing';

const textOf = span => (typeof span === 'string' ? span : span.text);

const paragraphs = lines =>
  lines
    .filter(Boolean)
    .map(line => line.pill ?? [line].flat().map(textOf).join(''));

const labelled = boxes =>
  boxes.filter(Boolean).flatMap(box => [box.label, ...paragraphs(box.lines)]);

/** All that a document says, a paragraph to a line. */
export const wordsOf = ({ eyebrow, title, subtitle, badge, footer, blocks }) =>
  [
    ...paragraphs([eyebrow, title, subtitle, badge]),
    ...blocks
      .filter(Boolean)
      .flatMap(block => [
        block.text,
        ...paragraphs(block.lines ?? []),
        ...labelled(block.facts ?? block.signatures ?? []),
        ...(block.rows ?? []).flat().flatMap(paragraphs),
        ...(block.photos ?? []).map(photo => photo.caption),
        ...(block.notes ?? []).flatMap(paragraphs),
      ]),
    footer,
  ]
    .filter(Boolean)
    .join('\n');

/** Gives a function that waits for a record's seal, and gives what its pages say and what its attachment holds. */
export function watchSeals() {
  const documents = new Map();
  const { run } = Printer.prototype;
  beforeEach(() => {
    jest
      .spyOn(Printer.prototype, 'run')
      .mockImplementation(function (name, input) {
        documents.set(input.recordJson, input.document);
        return run.call(this, name, input);
      });
  });
  afterEach(() => jest.restoreAllMocks());
  return async (api, recordId) => {
    const { pdf } = await sealOf(api, recordId);
    const { sealed } = checkSealedPdf(pdf);
    const [, document] = [...documents].findLast(([json]) =>
      json?.includes(`"id":"${sealed.seal.id}"`),
    );
    return { ...sealed, words: wordsOf(document), pdf };
  };
}
