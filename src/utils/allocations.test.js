import { addFundColors, buildSegments, disambiguateFundNames } from './allocations';

const buildAllocation = (...fundIds) => fundIds.map((fundId) => ({ fundId, percent: '50' }));

// A fund ID here is `<scheme> <name>`, which is also its unique name.
const funds = { getFundName: (fundId) => fundId.split(' ')[1], getUniqueFundName: (fundId) => fundId };

test('only funds that share a name within the allocation are named with their scheme', () => {
  const fundIds = ['Master Core', 'Value Core', 'Master Bond'];
  const { getFundName } = disambiguateFundNames(funds, buildAllocation(...fundIds));
  expect(fundIds.map(getFundName)).toEqual(['Master Core', 'Value Core', 'Bond']);
});

test('a fund has the same colour in each allocation, and no other fund has it', () => {
  const allocations = [
    buildAllocation('Master Core', 'Master Bond'),
    buildAllocation('Master Bond', 'Master Equity'),
  ];
  const coloredFunds = addFundColors(funds, allocations);
  const colors = buildSegments(allocations.flat(), coloredFunds).map(({ color }) => color);
  expect(colors[1]).toBe(colors[2]);
  expect(new Set(colors).size).toBe(3);
});
