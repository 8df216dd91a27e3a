import { mergeCodeText } from './oneTimeCode';

it.each([
  ['appends a typed digit', '12', '2', '122'],
  ['ignores a letter', '12', 'a', '12'],
  ['replaces the code with a whole pasted one', '98', '123456', '123456'],
  ['finds the code in a pasted sentence', '', '123 456 is your code', '123456'],
  ['folds full-width digits', '', '１２３４５６', '123456'],
  ['appends a pasted part', '123', '456', '123456'],
  ['does not repeat digits that the cell still holds', '12', '123', '123'],
  ['ignores a seventh digit', '123456', '67', '123456'],
])('%s', (_, code, cellText, expectedCode) => {
  expect(mergeCodeText(code, cellText)).toBe(expectedCode);
});
