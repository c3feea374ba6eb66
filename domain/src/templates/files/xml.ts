import { XMLParser } from 'fast-xml-parser';

/** An element as the parser gives it: `{tag: children, ':@': attributes}`. */
export type XmlNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  // Without this, numeric references such as &#10; stay as they are.
  htmlEntities: true,
  jPath: false,
});

/** The document, as an element whose child is its root. */
export const parseXml = (text: string): XmlNode => ({
  document: parser.parse(text),
});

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
