import { mergeItemIds, moveItem } from './items';

describe('moveItem', () => {
  it.each([
    [0, 2, 'bca'],
    [2, 0, 'cab'],
    [1, 1, 'abc'],
  ])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abc'], fromIndex, toIndex)).toEqual([...expected]);
  });
});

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
