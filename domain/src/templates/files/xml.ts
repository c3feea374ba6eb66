import { Parser } from 'htmlparser2';
import type { Steps } from '../../records';

/** An element, as `{tag: children, ':@': attributes}`, or text, as `{'#text': text}`. */
export type XmlNode = Record<string, unknown>;

const STEP_CHARACTERS = 8192;
const MOST_DEPTH = 100;

const unprefixed = (name: string) => name.slice(name.indexOf(':') + 1);

/** The document, as an element whose child is its root. Null if it is nested too deeply to be one of Office's. */
export function* parseXml(text: string): Steps<XmlNode | null> {
  const document: XmlNode[] = [];
  const parents: XmlNode[][] = [];
  let children = document;
  let tooDeep = false;
  const parser = new Parser(
    {
      onopentag(name, given) {
        const attributes: Record<string, string | undefined> = {};
        for (const key in given) {
          attributes[unprefixed(key)] = given[key];
        }
        const own: XmlNode[] = [];
        children.push({ [unprefixed(name)]: own, ':@': attributes });
        tooDeep ||= parents.push(children) > MOST_DEPTH;
        children = own;
      },
      onclosetag() {
        children = parents.pop() ?? document;
      },
      ontext: piece => children.push({ '#text': piece }),
    },
    { xmlMode: true },
  );
  for (let at = 0; at < text.length && !tooDeep; at += STEP_CHARACTERS) {
    parser.write(text.slice(at, at + STEP_CHARACTERS));
    yield;
  }
  parser.end();
  return tooDeep ? null : { document };
}

export const tagOf = (node: XmlNode) => Object.keys(node)[0] ?? '';

export function childrenOf(node: XmlNode | undefined): XmlNode[] {
  const children = node?.[tagOf(node)];
  return Array.isArray(children) ? children : [];
}

/** The elements at the end of a path of tags. */
export const below = (node: XmlNode | undefined, ...path: string[]) =>
  path.reduce<XmlNode[]>(
    (parents, tag) =>
      parents.flatMap(parent => childrenOf(parent).filter(one => tag in one)),
    node ? [node] : [],
  );

export const attribute = (node: XmlNode | undefined, name: string) =>
  (node?.[':@'] as Record<string, string | undefined> | undefined)?.[name];

/** Whether a switch such as `<b/>` is there, and not turned off. */
export const isOn = (node: XmlNode | undefined) =>
  !!node && !['0', 'false'].includes(attribute(node, 'val') ?? '');

/** The text directly inside an element. */
export const ownText = (node: XmlNode | undefined) =>
  childrenOf(node)
    .map(child => child['#text'] ?? '')
    .join('');
