import { listLatestContributions, selectAccountView } from './accountView';

const buildAccount = (accountNo, type, status = 'active') => ({
  accountNo,
  type,
  status,
  latestContribution: { accountNo },
});

const overview = {
  accounts: [
    buildAccount('former', 'contribution', 'closed'),
    buildAccount('fullTime', 'contribution'),
    buildAccount('partTime', 'contribution'),
    buildAccount('voluntary', 'tvc'),
    { ...buildAccount('preserved', 'personal'), latestContribution: null },
  ],
  latestContribution: { accountNo: 'voluntary' },
};

const listAccountNos = (records) => records.map(({ accountNo }) => accountNo);

test('the pooled view lists closed accounts last', () => {
  expect(listAccountNos(selectAccountView(overview).accounts)).toEqual([
    'fullTime',
    'partTime',
    'voluntary',
    'preserved',
    'former',
  ]);
});

test.each([
  [undefined, ['fullTime', 'partTime']],
  ['voluntary', ['voluntary']],
  ['former', ['former']],
  ['preserved', []],
])('the view of account %s shows the latest contributions of %j', (accountNo, expectedAccountNos) => {
  const contributions = listLatestContributions(selectAccountView(overview, accountNo));
  expect(listAccountNos(contributions)).toEqual(expectedAccountNos);
});
