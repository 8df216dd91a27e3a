import { normalizeLanguage } from './languageTags';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'ckb', 'dv', 'fa', 'he', 'ps', 'sd', 'ug', 'ur', 'yi'];
/** Before a right-to-left word, keeps its line aligned with the left-to-right lines around it. */
export const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';
const FOCAL_RANGE_PATTERN = /(^|\s)(\d+ ?[-–] ?\d+ ?mm)/g;

export function isRightToLeft(tag: string): boolean {
  return RIGHT_TO_LEFT_LANGUAGES.includes(normalizeLanguage(tag));
}

/**
 * Adds invisible direction marks to right-to-left text. Android takes a line's direction from its
 * first letter, which may be the "f" of "f/8", and "24-70mm" would be drawn as "70mm-24".
 */
export function addDirectionMarks(text: string): string {
  return text
    .replace(FOCAL_RANGE_PATTERN, `$1${LEFT_TO_RIGHT_ISOLATE}$2${POP_ISOLATE}`)
    .replace(/^(?=.)/gm, RIGHT_TO_LEFT_MARK);
}
