import { formatAnswerContent } from './answerLabels';

test.each([
  ['yes_no_na', 'value', 'na', 'N/A'],
  ['yes_no_na', 'value', null, 'Not answered'],
  ['yes_no_na', 'note', 'no', 'no'],
  ['yes_no_na', 'note', null, 'No note'],
  ['text', 'value', 'na', 'na'],
] as const)('on a %s question, the %s %p is labelled %p', (type, field, content, expected) => {
  expect(formatAnswerContent({ type }, field, content)).toBe(expected);
});
