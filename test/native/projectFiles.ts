import fs from 'node:fs';

import {DOMParser, type Element} from '@xmldom/xmldom';
import plist from 'plist';

export function readText(path: string): string {
  return fs.readFileSync(path, 'utf8');
}

export function readXml(path: string): Element {
  const parser = new DOMParser({
    onError(level, message) {
      throw new Error(`${path}: ${message}`);
    },
  });
  return parser.parseFromString(readText(path), 'text/xml').documentElement!;
}

export function readPlist(path: string): Record<string, any> {
  return plist.parse(readText(path)) as Record<string, any>;
}

export function findElements(parent: Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function getAttributeValues(
  parent: Element,
  tagName: string,
  attribute: string,
): (string | null)[] {
  return findElements(parent, tagName).map(element =>
    element.getAttribute(attribute),
  );
}
