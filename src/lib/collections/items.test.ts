import { mergeItemIds } from './items';

describe('mergeItemIds', () => {
  it.each([
    ['keeps the draft when nothing changed elsewhere', 'cxa', 'abc', 'cxa'],
    ['appends an item that was added elsewhere', 'cba', 'abcd', 'cbad'],
    ['drops an item that was removed elsewhere', 'cba', 'ac', 'ca'],
    ['keeps one copy of an item that both added', 'dabc', 'abcd', 'dabc'],
  ])('%s', (_, draftIds, currentIds, expectedIds) => {
    expect(mergeItemIds([...draftIds], [...'abc'], [...currentIds])).toEqual([...expectedIds]);
  });
});
