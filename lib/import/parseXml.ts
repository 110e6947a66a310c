import { XMLParser } from 'fast-xml-parser';
import type { TFunction } from 'i18next';

import { cleanText } from './cleanText';
import { ImportRefusedError, MAX_XML_DEPTH } from './importLimits';

/** Maps the lower-case name of a child to its elements, and "@name" to an attribute's text. */
export type XmlElement = Readonly<Record<string, unknown>>;

const ATTRIBUTE_PREFIX = '@';
const TEXT_KEY = '#text';

/** Returns the root element, or refuses a file that is cut off, damaged or out of bounds. */
export function parseXml(text: string, rootName: string, t: TFunction): XmlElement {
  // GPX and OPML need no entities of their own, and nested ones can expand without bound.
  if (text.includes('<!ENTITY')) throw new ImportRefusedError(t('fileImport.refusals.xmlEntities'));
  if (!new RegExp(`</(\\w+:)?${rootName}\\s*>`, 'i').test(text.slice(-4096))) {
    throw new ImportRefusedError(t('fileImport.refusals.truncated'));
  }

  const parser = new XMLParser({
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
  });
  try {
    return getChildren(parser.parse(text.trim(), true), rootName)[0] ?? {};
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
