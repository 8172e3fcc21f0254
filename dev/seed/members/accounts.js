import { createPayroll } from './contributions.js';
import { TEST_LOGINS } from '../testLogins.js';

const { longHistory, newJoiner, defaultStrategy, noTransactions, largeBalance } = TEST_LOGINS;

function createDefaultStrategyDirection(monthsAgo, corePercent, age65Percent) {
  const percents = { 'BMT-CAF': corePercent, ...(age65Percent && { 'BMT-A65': age65Percent }) };
  return { monthsAgo, percents, strategy: 'dis', isRebalance: true };
}

/**
 * Rows of the `accounts` import, each with the `history` that histories.js reads. An account opens with its
 * first direction. `transfersIn` maps `monthsAgo` to an amount. An account with a `closure` precedes the
 * account that receives its balance.
 */
export const ACCOUNTS = [
  {
    account_no: '20481573',
    member_id: longHistory.memberId,
    scheme_id: 'BMT',
    type: 'contribution',
    employer_name: 'Harbour Crest Logistics Limited',
    vesting_percent: 80,
    history: {
      directions: [
        { monthsAgo: 242, percents: { 'BMT-BAL': 60, 'BMT-HKE': 40 } },
        {
          monthsAgo: 74,
          percents: { 'BMT-CAF': 35, 'BMT-NAE': 10, 'BMT-HKE': 30, 'BMT-GBF': 25 },
          isRebalance: true,
        },
        { monthsAgo: 14, percents: { 'BMT-CAF': 50, 'BMT-HKE': 30, 'BMT-GBF': 20 } },
      ],
      getContributions: createPayroll(42_000, { fromMonthsAgo: 98, employerPercent: 3, employeePercent: 2 }),
      annualRebatePercent: 0.1,
    },
  },
  {
    account_no: '50236914',
    member_id: longHistory.memberId,
    scheme_id: 'BVS',
    type: 'personal',
    history: {
      directions: [{ monthsAgo: 148, percents: { 'BVS-USI': 35, 'BVS-HKI': 25, 'BVS-HKB': 40 } }],
      transfersIn: { 148: '86420.35' },
      annualFeePercent: 0.05,
    },
  },
  {
    account_no: '70158426',
    member_id: longHistory.memberId,
    scheme_id: 'BMT',
    type: 'tvc',
    history: {
      directions: [{ monthsAgo: 50, percents: { 'BMT-CAF': 70, 'BMT-GEF': 30 } }],
      getContributions: () => ({ taxDeductibleVoluntary: 2000 }),
    },
  },
  {
    account_no: '20917342',
    member_id: newJoiner.memberId,
    scheme_id: 'BMT',
    type: 'contribution',
    employer_name: 'Lantern Lane Digital Limited',
    history: {
      directions: [{ monthsAgo: 1, percents: { 'BMT-HKE': 80, 'BMT-CAF': 20 } }],
      getContributions: createPayroll(22_000),
      // Remittance within the payroll month gives the account a transaction on the 1st of this month too.
      remittance: { day: 20, lagMonths: 0 },
    },
  },
  {
    account_no: '20364758',
    member_id: defaultStrategy.memberId,
    scheme_id: 'BMT',
    type: 'contribution',
    employer_name: 'Jade Orchard Garments Limited',
    history: {
      directions: [{ monthsAgo: 190, percents: { 'BMT-STA': 70, 'BMT-CON': 30 } }],
      getContributions: createPayroll(26_000),
      closure: { monthsAgo: 76, toAccountNo: '20725091' },
    },
  },
  {
    account_no: '20725091',
    member_id: defaultStrategy.memberId,
    scheme_id: 'BMT',
    type: 'contribution',
    employer_name: 'Silver Heron Hospitality Limited',
    history: {
      // The statutory de-risking steps. The next one, to 60 and 40 for age 55, is not yet imported.
      directions: [
        createDefaultStrategyDirection(76, 100),
        createDefaultStrategyDirection(60, 93.3, 6.7),
        createDefaultStrategyDirection(48, 86.7, 13.3),
        createDefaultStrategyDirection(36, 80, 20),
        createDefaultStrategyDirection(24, 73.3, 26.7),
        createDefaultStrategyDirection(12, 66.7, 33.3),
      ],
      getContributions: createPayroll(28_500),
    },
  },
  {
    account_no: '20958867',
    member_id: noTransactions.memberId,
    scheme_id: 'BMT',
    type: 'contribution',
    employer_name: 'Kapok Ridge Engineering Limited',
    history: { directions: [{ monthsAgo: 0, percents: { 'BMT-CAF': 60, 'BMT-GEF': 40 } }] },
  },
  {
    account_no: '20113605',
    member_id: largeBalance.memberId,
    scheme_id: 'BMT',
    type: 'contribution',
    employer_name: 'Pearl Meridian Capital Partners (Asia Pacific) Limited',
    history: {
      directions: [
        { monthsAgo: 185, percents: { 'BMT-GEF': 60, 'BMT-GRO': 40 } },
        {
          monthsAgo: 30,
          percents: {
            'BMT-APS': 25,
            'BMT-NAE': 20,
            'BMT-GEF': 15,
            'BMT-CAF': 12,
            'BMT-HKE': 10,
            'BMT-GBF': 8,
            'BMT-EUE': 6,
            'BMT-CON': 4,
          },
          isRebalance: true,
        },
      ],
      transfersIn: { 183: '1284650.80' },
      getContributions: createPayroll(260_000, {
        fromMonthsAgo: 185,
        employerPercent: 10,
        employeePercent: 5,
      }),
      annualRebatePercent: 0.2,
    },
  },
];
