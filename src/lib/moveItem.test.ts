import { moveItem } from './moveItem';

it.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [1, 1, 'abc'],
])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(moveItem([...'abc'], fromIndex, toIndex)).toEqual([...expected]);
});
