import { describeDueDate } from './descriptions';

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-06', '5 days ago'],
  ['2027-02-01', 'In 21 days'],
  ['2027-05-14', 'In 4 months'],
  ['2030-01-06', 'In 3 years'],
])('describes %s as "%s" on 2027-01-11', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, '2027-01-11')).toBe(expectedText);
});
