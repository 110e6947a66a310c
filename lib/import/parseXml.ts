import { XMLParser, type X2jOptions } from 'fast-xml-parser';

import { getBucket } from '@/lib/collections/getBucket';

import { cleanText } from './cleanText';
import { ImportRefusedError, MAX_XML_DEPTH } from './importLimits';
import { reportProgress } from './importProgress';
import type { ImportContext } from './importTypes';

/** Maps the lower-case name of a child to its elements, and "@name" to an attribute's text. */
export type XmlElement = Readonly<Record<string, unknown>>;

interface XmlLayout {
  rootName: string;
  /** A repeated child of the root that never contains itself. */
  childName?: string;
}

const ATTRIBUTE_PREFIX = '@';
const TEXT_KEY = '#text';
/** The characters that are parsed between two yields to the event loop. */
const BATCH_LENGTH = 65_536;
const PROGRESS_START_FRACTION = 0.05;
/** The share of an import that parsing takes. */
export const XML_PROGRESS_FRACTION = 0.7;

const PARSER_OPTIONS: X2jOptions = {
  ignoreAttributes: false,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  textNodeName: TEXT_KEY,
  alwaysCreateTextNode: true,
  parseTagValue: false,
  removeNSPrefix: true,
  // Also enables numeric character references, which OPML uses for line breaks.
  htmlEntities: true,
  maxNestedTags: MAX_XML_DEPTH,
  transformTagName: (name) => name.toLowerCase(),
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
};

/** Throws unless `text` is well-formed. */
function parseRoot(text: string, rootName: string): XmlElement {
  return getChildren(new XMLParser(PARSER_OPTIONS).parse(text, true), rootName)[0] ?? {};
}

/**
 * The parser cannot pause, so this cuts a long document into short ones after a `childName`
 * element. Returns undefined if one is not well-formed, as after a cut inside a comment.
 */
async function parseInBatches(
  text: string,
  { rootName, childName }: Required<XmlLayout>,
  context: ImportContext,
): Promise<XmlElement | undefined> {
  const endTag = `</${childName}>`;
  const childrenByName = new Map<string, XmlElement[]>();
  for (let start = 0; start < text.length;) {
    const endTagIndex = text.indexOf(endTag, start + BATCH_LENGTH);
    const end = endTagIndex < 0 ? text.length : endTagIndex + endTag.length;
    const prefix = start > 0 ? `<${rootName}>` : '';
    const suffix = end < text.length ? `</${rootName}>` : '';
    try {
      const root = parseRoot(prefix + text.slice(start, end) + suffix, rootName);
      for (const name of Object.keys(root)) {
        for (const child of getChildren(root, name)) getBucket(childrenByName, name).push(child);
      }
    } catch {
      return undefined;
    }
    start = end;
    const share = (XML_PROGRESS_FRACTION - PROGRESS_START_FRACTION) * (end / text.length);
    await reportProgress(context, PROGRESS_START_FRACTION + share);
  }
  return Object.fromEntries(childrenByName);
}

/** Returns the root's children, or refuses a file that is cut off, damaged or out of bounds. */
export async function parseXml(
  fileText: string,
  { rootName, childName }: XmlLayout,
  context: ImportContext,
): Promise<XmlElement> {
  const { t } = context.formatContext;
  const text = fileText.trim();
  // GPX and OPML need no entities of their own, and nested ones can expand without bound.
  if (text.includes('<!ENTITY')) throw new ImportRefusedError(t('fileImport.refusals.xmlEntities'));
  if (!new RegExp(`</(\\w+:)?${rootName}\\s*>`, 'i').test(text.slice(-4096))) {
    throw new ImportRefusedError(t('fileImport.refusals.truncated'));
  }

  if (text.length > BATCH_LENGTH) {
    await reportProgress(context, PROGRESS_START_FRACTION);
    const root = childName && (await parseInBatches(text, { rootName, childName }, context));
    if (root) return root;
  }
  try {
    return parseRoot(text, rootName);
  } catch (error) {
    // The validator's messages end in ":line:column". The only other error is the depth limit.
    const line = /:(\d+):\w+$/.exec(String(error))?.[1];
    throw new ImportRefusedError(
      line
        ? t('fileImport.refusals.damagedXml', { line })
        : t('fileImport.refusals.unreadableXml', { maxDepth: MAX_XML_DEPTH }),
    );
  }
}

export function getChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = element?.[name];
  return Array.isArray(children) ? children : [];
}

function toText(value: unknown): string | undefined {
  return (typeof value === 'string' && cleanText(value)) || undefined;
}

export function getChildText(element: XmlElement | undefined, name: string): string | undefined {
  return toText(getChildren(element, name)[0]?.[TEXT_KEY]);
}

export function getAttribute(element: XmlElement | undefined, name: string): string | undefined {
  return toText(element?.[ATTRIBUTE_PREFIX + name]);
}

export function getAttributeNames(element: XmlElement): string[] {
  return Object.keys(element)
    .filter((key) => key.startsWith(ATTRIBUTE_PREFIX))
    .map((key) => key.slice(ATTRIBUTE_PREFIX.length));
}

/** Returns the name and text of every descendant that has text. */
export function getDescendantTexts(element: XmlElement): [name: string, text: string][] {
  return Object.keys(element).flatMap((name) =>
    getChildren(element, name).flatMap((child): [string, string][] => {
      const text = toText(child[TEXT_KEY]);
      return text ? [[name, text]] : getDescendantTexts(child);
    }),
  );
}
