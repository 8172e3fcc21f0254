import { expect, test } from './support/fixtures.js';
import { fillFields, selectDate } from './support/forms.js';
import { buildLedgerItems } from './support/ledgerStorage.js';

const NOW = '2026-08-20T12:00:00+08:00';

async function addEntry(app, { kind = 'Income', amount, date, note = '' }) {
  await app.pressButton('Add entry');
  await app.getByRole('radio', kind).click();
  await fillFields(app, { Amount: amount, 'Note (optional)': note });
  if (date) await selectDate(app, 'Date', date);
  await app.pressButton('Save');
}

async function openPlannerOffline(app, time = NOW) {
  await app.page.clock.setSystemTime(time);
  await app.install();
  await app.pressButton('Continue as guest');
  await app.selectTab('Planner');
  await app.setOffline(true);
}

const expectSummary = (app, month, income, expense) =>
  expect(app.getByTestId('monthSummary')).toContainText(
    new RegExp(`${month}.*IncomeHK\\$${income}ExpensesHK\\$${expense}`),
  );

test('acceptance 1, guest ledger: an income of 20,000 is in the month’s summary, offline', async ({
  app,
}) => {
  await openPlannerOffline(app);
  await expect(app.getByText('No entries in August 2026')).toBeVisible();
  await app.auditScreen('planner-empty-en');

  await addEntry(app, { amount: '12,34' });
  await expect(app.getByRole('alert')).toContainText('with a full stop for decimals');
  await app.auditScreen('ledger-entry-en');
  await app.pressButton('Back');
  await app.pressDialogButton('Keep editing');
  await fillFields(app, { Amount: '20,000' });
  await app.pressButton('Save');
  await expectSummary(app, 'August 2026', '20,000.00', '0.00');
});

test('acceptance 2, goal gap: 650,000 remains, and editing the ledger updates it, offline', async ({
  app,
}) => {
  await openPlannerOffline(app);
  await app.pressButton(/^Set a goal/);
  await fillFields(app, { 'Goal name': 'Retire at 60', 'Target amount': 'HK$1,000,000.00' });
  await app.auditScreen('goal-editor-en');
  await selectDate(app, 'Target date', '2045-03-01');
  await app.pressButton('Save');
  await addEntry(app, { kind: 'Fund balance', amount: '３０００００', date: '2026-07-31' });
  await addEntry(app, { amount: '7000', date: '2026-08-19', note: 'Before the goal' });
  await addEntry(app, { amount: '62000.10' });
  await addEntry(app, { kind: 'Expense', amount: '12000.10', note: 'Wedding banquet deposit' });
  const goalCard = app.getByTestId('goalCard');
  await expect(goalCard).toContainText('HK$650,000.00 to go35% reached');
  await app.auditScreen('planner-en');
  await app.selectTab('Home');
  await expect(goalCard).toHaveText('Retire at 60by Mar 2045HK$650,000.00 to go35% reached');
  await app.auditScreen('home-goal-en');
  await goalCard.click();

  await app.page.clock.setSystemTime('2026-08-25T12:00:00+08:00');
  await app.pressButton('Edit goal');
  await fillFields(app, { 'Target amount': '350000' });
  await app.pressButton('Save');
  await expect(goalCard).toContainText('Goal reached');

  await app.pressButton(/Wedding banquet deposit/);
  await fillFields(app, { Amount: '12000.11' });
  await selectDate(app, 'Date', '2026-09-01');
  await app.pressButton('Save');
  await expect(goalCard).toContainText('HK$0.01 to go99% reached');
  await expectSummary(app, 'September 2026', '0.00', '12,000.11');
  await app.pressButton('Previous month');
  await expectSummary(app, 'August 2026', '69,000.10', '0.00');

  await app.page.clock.setSystemTime('2045-03-02T12:00:00+08:00');
  await app.pressButton(/Before the goal/);
  await fillFields(app, { Amount: '1' });
  await app.pressButton('Delete entry');
  await app.pressDialogButton('Delete');
  await expectSummary(app, 'August 2026', '62,000.10', '0.00');
  await expect(goalCard).toContainText('was due 1 Mar 2045');
  await app.pressButton('Edit goal');
  await app.pressButton('Delete goal');
  await app.pressDialogButton('Delete');
  await expect(app.getButton(/^Set a goal/)).toBeVisible();
});

test('income added at 00:30 on 1 February in Hong Kong is in February’s summary', async ({ app }) => {
  await openPlannerOffline(app, '2026-02-01T00:30:00+08:00');
  await addEntry(app, { amount: '500' });
  await expectSummary(app, 'February 2026', '500.00', '0.00');
  await app.pressButton('Previous month');
  await expectSummary(app, 'January 2026', '0.00', '0.00');
});

test('an entry dated 15 August keeps its date in Vancouver', async ({ app, createApp }) => {
  await openPlannerOffline(app);
  await addEntry(app, { amount: '500', date: '2026-08-15' });
  await expect(app.getByText('15 Aug')).toBeVisible();

  const vancouverApp = await createApp({ timezoneId: 'America/Vancouver' });
  await vancouverApp.install('/planner?month=2026-08', await app.readStorage());
  await vancouverApp.pressButton(/15 Aug$/);
  await expect(vancouverApp.getButton('Date, 15 Aug 2026')).toBeVisible();
  await fillFields(vancouverApp, { Amount: '600' });
  await vancouverApp.pressButton('Save');
  await expect(vancouverApp.getButton(/600\.00 15 Aug$/)).toBeVisible();

  await vancouverApp.restart('/ledger-entry?entryId=unknown');
  await expect(vancouverApp.getByText('We can’t find this entry')).toBeVisible();
});

test('Planner and its forms pass the screen audit in zh-Hant with long text', async ({ app }) => {
  const goal = {
    id: 'goal',
    name: '六十歲退休環遊世界及供子女到海外升學的儲備'.padEnd(40, 'W'),
    targetAmount: '12345678.9',
    targetDate: '2045-03-01',
    creationDate: '2026-08-01',
  };
  const note = '與家人到尖沙咀飲茶慶祝生日，順道購買日用品。';
  await app.open('/planner?month=2026-08', {
    language: 'zh-Hant',
    slices: { goal: { goal } },
    storageItems: buildLedgerItems({ entryCount: 3, endDate: '2026-08-20', dayCount: 3, note }),
  });
  await expect(app.getByTestId('goalCard')).toContainText('尚欠 HK$12,345,518.90');
  await app.auditScreen('planner-zh-Hant');
  await app.pressButton(/^飲食/);
  await app.auditScreen('ledger-entry-zh-Hant');
  await app.pressButton('返回');
  await app.pressButton('編輯目標');
  await app.auditScreen('goal-editor-zh-Hant');
});

test('scrolling to the end of a month’s first page loads the next', async ({ app }) => {
  await app.open('/planner?month=2026-08', {
    storageItems: buildLedgerItems({ entryCount: 400, endDate: '2026-08-20', dayCount: 2 }),
  });
  await app.getByText('20 Aug').first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.getByText('19 Aug').first()).toBeVisible({ timeout: 1000 });
  }).toPass();
});
