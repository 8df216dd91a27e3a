import fc from 'fast-check';

import { diffWords, type TextRun } from './wordDiff';

const listChangedTexts = (runs: TextRun[]) =>
  runs.filter((run) => run.isChanged).map((run) => run.text);
const joinRuns = (runs: TextRun[]) => runs.map((run) => run.text).join('');

it('marks only the changed word', () => {
  const { before, after } = diffWords('Take bus 15.', 'Take bus 42.');

  expect([listChangedTexts(before), listChangedTexts(after)]).toEqual([['15'], ['42']]);
});

it('marks single characters in Japanese', () => {
  expect(listChangedTexts(diffWords('朝の光', '夕の光').after)).toEqual(['夕']);
});

it('loses no text', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const runs = diffWords(before, after);
      expect([joinRuns(runs.before), joinRuns(runs.after)]).toEqual([before, after]);
    }),
    { seed: 1 },
  );
});
