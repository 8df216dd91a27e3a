import { diffArrays } from 'diff';

// Japanese and Chinese have no spaces, so each of their characters counts as a word.
const TOKEN = /[\u3000-\u30ff\u3400-\u9fff]|\s+|[.,;:!?]|[^\s.,;:!?\u3000-\u30ff\u3400-\u9fff]+/g;
const MAX_EDIT_LENGTH = 300;

export interface TextRun {
  text: string;
  isChanged: boolean;
}

/** Splits both texts into runs. A text that was mostly rewritten is one changed run. */
export function diffWords(before: string, after: string): { before: TextRun[]; after: TextRun[] } {
  const changes = diffArrays(before.match(TOKEN) ?? [], after.match(TOKEN) ?? [], {
    maxEditLength: MAX_EDIT_LENGTH,
  }) ?? [
    { value: [before], removed: true, added: false },
    { value: [after], removed: false, added: true },
  ];
  return {
    before: changes
      .filter(({ added }) => !added)
      .map(({ value, removed }) => ({ text: value.join(''), isChanged: removed })),
    after: changes
      .filter(({ removed }) => !removed)
      .map(({ value, added }) => ({ text: value.join(''), isChanged: added })),
  };
}
