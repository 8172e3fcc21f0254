import { buildTargets, parsePercent, resolveStepName } from './switchForm';

test.each([
  ['50', 50],
  [' 050 ', 50],
  ['５０％', 50],
  ['50 %', 50],
  ['50.0', 50],
  ['12.5', 12.5],
  ['', 0],
  [undefined, 0],
  ['1,5', NaN],
  ['1e2', NaN],
])('parsePercent(%j) is %d', (text, expected) => {
  expect(parsePercent(text)).toBe(expected);
});

test("targets omit zeros and another scheme's funds, and keep invalid text for validation", () => {
  expect(buildTargets(['A', 'B.1', 'C', 'D'], { A: '40', 'B.1': '60', C: '0', foreign: '10' })).toEqual([
    { fundId: 'B.1', percent: 60 },
    { fundId: 'A', percent: 40 },
  ]);
  expect(buildTargets(['A'], { A: 'ten' })).toEqual([{ fundId: 'A', percent: NaN }]);
});

test.each([
  ['targets', {}, 'targets'],
  ['reauthentication', {}, 'review'],
  ['review', { hasPendingSwitch: true }, 'type'],
  ['reauthentication', { isAcknowledged: true, hasPendingSwitch: true }, 'reauthentication'],
])('the step %s with %j resolves to %s', (requestedStepName, conditions, expectedStepName) => {
  expect(resolveStepName(requestedStepName, conditions)).toBe(expectedStepName);
});
