import { randomUUID } from 'node:crypto';

import { getPathFromState } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { adoptSession, launchApp, SEEDED_API } from './launchApp';
import { STACK_ROUTES, TAB_ROUTES } from '../../navigation/routes';
import { saveAlert } from '../../services/alertService';
import { favouriteToggled } from '../../store/favouritesSlice';
import { GOAL, HOLDING, LEDGER_ENTRY, PORTFOLIO, savePlannerRecords, SCENARIO } from '../plannerFixtures';

const FUND_ID = 'BMT-CAF';
const FUND_NAME = /Core Accumulation Fund|核心累積基金/;
const SEMINAR_TITLE = /Global market outlook|環球市場展望/;
const NEWS_TITLE = /Asian markets rise|亞洲股市上揚/;
const AMOUNT = /HK\$[\d,]+\.\d\d$/;
const { switchRef } = SEEDED_API;

const addAlert = () =>
  saveAlert.initiate({ id: randomUUID(), fundId: FUND_ID, condition: 'gte', threshold: '99', active: true });

/** By route name. Each of `texts` appears only once the screen has loaded its data. */
const ROUTE_CASES = {
  Home: { texts: [AMOUNT, GOAL.name, FUND_NAME, NEWS_TITLE, SEMINAR_TITLE] },
  Funds: { texts: [FUND_NAME, /HK\$\d+\.\d{4}/] },
  Planner: { texts: [GOAL.name, /HK\$650,000\.00/] },
  News: { texts: [NEWS_TITLE] },
  Me: { texts: [/Chan Mei Ling|陳美玲/] },
  SignIn: { isGuest: true, texts: [/Member sign-in|成員登入/] },
  Account: { texts: [AMOUNT, /Harbour Crest Logistics/, FUND_NAME] },
  Transactions: { texts: [AMOUNT] },
  SwitchFunds: { texts: [/Harbour Crest Logistics/] },
  SwitchHistory: { texts: [new RegExp(switchRef)] },
  SwitchDetail: { params: { switchRef }, texts: [switchRef, '70%'] },
  Seminars: { texts: [SEMINAR_TITLE] },
  SeminarDetail: {
    params: { seminarId: 'market-outlook' },
    texts: [SEMINAR_TITLE, /19:00/, /Winnie Cheung/],
  },
  FundDetail: { params: { fundId: FUND_ID }, texts: [FUND_NAME, /60%/] },
  Factsheets: { texts: [FUND_NAME] },
  Alerts: { texts: [FUND_NAME, /HK\$99\.0000/] },
  AlertEditor: { params: { fundId: FUND_ID }, texts: [FUND_NAME] },
  GoalEditor: { texts: [/2060/] },
  LedgerEntryEditor: {
    params: { entryId: LEDGER_ENTRY.id, date: LEDGER_ENTRY.date },
    texts: [/15 Aug 2026|2026年8月15日/],
  },
  Calculator: { texts: [SCENARIO.name] },
  Portfolios: { texts: [PORTFOLIO.name, AMOUNT] },
  PortfolioDetail: { params: { portfolioId: PORTFOLIO.id }, texts: [FUND_NAME, 'HK$1,000.00'] },
  HoldingEditor: { params: { holdingId: HOLDING.id }, texts: [FUND_NAME] },
  NewsDetail: { params: { newsId: 'asian-markets-rise' }, labels: [NEWS_TITLE] },
  NotificationSettings: { texts: [/Notifications are on|通知已開啟/] },
  Disclosures: { texts: [/Investment involves risks|投資涉及風險/] },
};

const ROUTES = [...TAB_ROUTES, ...STACK_ROUTES];

test('every route has a case', () => {
  expect(Object.keys(ROUTE_CASES).sort()).toEqual(ROUTES.map(({ name }) => name).sort());
});

describe.each(['en', 'zh-Hant'])('in %s', (language) => {
  test.each(ROUTES)('the deep link of $name shows its data', async ({ name, path }) => {
    const { params, isGuest, texts = [], labels = [] } = ROUTE_CASES[name];
    const deepLink = getPathFromState({ routes: [{ name, params }] }, { screens: { [name]: path } });
    const memberActions = [adoptSession(), savePlannerRecords(), favouriteToggled(FUND_ID), addAlert()];

    await launchApp(deepLink, { language, actions: isGuest ? [] : memberActions });

    for (const text of texts) expect(await screen.findAllByText(text)).not.toHaveLength(0);
    for (const label of labels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });
});
