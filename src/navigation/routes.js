import { AccountScreen } from '../screens/Account/AccountScreen';
import { AlertEditorScreen } from '../screens/AlertEditor/AlertEditorScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { CalculatorScreen } from '../screens/Calculator/CalculatorScreen';
import { DisclosuresScreen } from '../screens/Disclosures/DisclosuresScreen';
import { FactsheetsScreen } from '../screens/Factsheets/FactsheetsScreen';
import { FundDetailScreen } from '../screens/FundDetail/FundDetailScreen';
import { FundsScreen } from '../screens/Funds/FundsScreen';
import { GoalEditorScreen } from '../screens/GoalEditor/GoalEditorScreen';
import { HoldingEditorScreen } from '../screens/HoldingEditor/HoldingEditorScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LedgerEntryEditorScreen } from '../screens/LedgerEntryEditor/LedgerEntryEditorScreen';
import { MeScreen } from '../screens/Me/MeScreen';
import { NewsScreen } from '../screens/News/NewsScreen';
import { NewsDetailScreen } from '../screens/NewsDetail/NewsDetailScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettings/NotificationSettingsScreen';
import { PlannerScreen } from '../screens/Planner/PlannerScreen';
import { PortfolioDetailScreen } from '../screens/PortfolioDetail/PortfolioDetailScreen';
import { PortfoliosScreen } from '../screens/Portfolios/PortfoliosScreen';
import { SeminarDetailScreen } from '../screens/SeminarDetail/SeminarDetailScreen';
import { SeminarsScreen } from '../screens/Seminars/SeminarsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SwitchDetailScreen } from '../screens/SwitchDetail/SwitchDetailScreen';
import { SwitchFundsScreen } from '../screens/SwitchFunds/SwitchFundsScreen';
import { SwitchHistoryScreen } from '../screens/SwitchHistory/SwitchHistoryScreen';
import { TransactionsScreen } from '../screens/Transactions/TransactionsScreen';

export const TAB_ROUTES = [
  { name: 'Home', path: '', component: HomeScreen, icon: 'home' },
  { name: 'Funds', path: 'funds', component: FundsScreen, icon: 'chart-box' },
  { name: 'Planner', path: 'planner', component: PlannerScreen, icon: 'flag' },
  { name: 'News', path: 'news', component: NewsScreen, icon: 'newspaper-variant' },
  { name: 'Me', path: 'me', component: MeScreen, icon: 'account' },
];

/**
 * `path` is the deep link. `access: 'session'` needs a live session. `access: 'member'` also admits a member whose
 * session has expired, who can still read the stored seminar registrations.
 */
export const STACK_ROUTES = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'Account', path: 'account', component: AccountScreen, access: 'session' },
  { name: 'Transactions', path: 'account/transactions', component: TransactionsScreen, access: 'session' },
  { name: 'SwitchFunds', path: 'switch-funds', component: SwitchFundsScreen, access: 'session' },
  { name: 'SwitchHistory', path: 'switches', component: SwitchHistoryScreen, access: 'session' },
  { name: 'SwitchDetail', path: 'switches/:switchRef', component: SwitchDetailScreen, access: 'session' },
  { name: 'Seminars', path: 'seminars', component: SeminarsScreen, access: 'member' },
  { name: 'SeminarDetail', path: 'seminars/:seminarId', component: SeminarDetailScreen, access: 'member' },
  { name: 'FundDetail', path: 'funds/:fundId', component: FundDetailScreen },
  { name: 'Factsheets', path: 'factsheets', component: FactsheetsScreen },
  { name: 'Alerts', path: 'alerts', component: AlertsScreen },
  { name: 'AlertEditor', path: 'alert', component: AlertEditorScreen },
  { name: 'GoalEditor', path: 'goal', component: GoalEditorScreen },
  { name: 'LedgerEntryEditor', path: 'ledger-entry', component: LedgerEntryEditorScreen },
  { name: 'Calculator', path: 'calculator', component: CalculatorScreen },
  { name: 'Portfolios', path: 'portfolios', component: PortfoliosScreen },
  { name: 'PortfolioDetail', path: 'portfolios/:portfolioId', component: PortfolioDetailScreen },
  { name: 'HoldingEditor', path: 'holding', component: HoldingEditorScreen },
  { name: 'NewsDetail', path: 'news/:newsId', component: NewsDetailScreen },
  { name: 'NotificationSettings', path: 'notifications', component: NotificationSettingsScreen },
  { name: 'Disclosures', path: 'disclosures', component: DisclosuresScreen },
];
