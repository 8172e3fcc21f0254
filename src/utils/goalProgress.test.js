import { calculateGoalProgress } from './goalProgress';

test.each([
  ['300000', '80000', '30000', { gap: '650000.00', isReached: false, percent: 35 }],
  [null, '0', '500000', { gap: '1500000.00', isReached: false, percent: 0 }],
  ['999999.99', '0', '0', { gap: '0.01', isReached: false, percent: 99 }],
  ['999999.99', '0.01', '0', { gap: '0.00', isReached: true, percent: 100 }],
  ['2000000', '0', '0', { gap: '-1000000.00', isReached: true, percent: 100 }],
])(
  'progress to 1,000,000 with fundBalance %s, income %s and expense %s',
  (fundBalance, income, expense, expected) => {
    expect(calculateGoalProgress('1000000', { fundBalance, income, expense })).toEqual(expected);
  },
);
