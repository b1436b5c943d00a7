import {foldText} from './foldText';
import {UNIT_WORDS} from './streetVocabulary';

/** A part that names a unit by number or letter alone: "4B", "#12", "C". */
const BARE_UNIT = /^#?(?:\d{1,3}\D{0,2}|\D)$/;

const ABBREVIATIONS: Record<string, string> = {
  street: 'st',
  road: 'rd',
  avenue: 'ave',
  lane: 'ln',
  drive: 'dr',
  boulevard: 'blvd',
  strasse: 'str',
};
const FULL_STREET_TYPE = new RegExp(
  `(?:${Object.keys(ABBREVIATIONS).join('|')})\\b`,
  'g',
);

function listParts(address: string): string[] {
  return foldText(address)
    .replace(/\.(?!\d)/g, '')
    .replace(FULL_STREET_TYPE, type => ABBREVIATIONS[type] ?? type)
    .split(', ');
}

function isUnitPart(part: string): boolean {
  return (
    BARE_UNIT.test(part) || part.split(' ').some(word => UNIT_WORDS.has(word))
  );
}

function isPrefix(parts: string[], longerParts: string[]): boolean {
  return (
    parts.every((part, index) => part === longerParts[index]) &&
    !longerParts.slice(parts.length).some(isUnitPart)
  );
}

/** Whether two addresses are equal, or differ only in that one adds its locality. */
export function isSameAddress(first: string, second: string): boolean {
  const firstParts = listParts(first);
  const secondParts = listParts(second);
  return (
    firstParts.join(' ') === secondParts.join(' ') ||
    isPrefix(firstParts, secondParts) ||
    isPrefix(secondParts, firstParts)
  );
}
