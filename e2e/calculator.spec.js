import { expect, test } from './support/fixtures.js';
import { fillFields } from './support/forms.js';

const AMOUNT_FIELDS = {
  'Current savings': '300,000',
  'Monthly contribution': '3000',
  'Monthly spending in retirement': '15000',
};

async function openCalculatorOffline(app) {
  await app.open('/planner');
  await app.pressButton('Retirement Calculator');
  await app.setOffline(true);
}

test('acceptance 8, calculator validation: retiring at 40 when aged 45 gives an error and no result, offline', async ({
  app,
}) => {
  await openCalculatorOffline(app);
  await fillFields(app, { ...AMOUNT_FIELDS, 'Current age': '45', 'Retirement age': '40' });
  await app.pressButton('Calculate');
  await expect(app.getByRole('alert')).toHaveText('Must be above your current age.');
  await expect(app.getByText('Check the highlighted fields.')).toBeVisible();
  await expect(app.getByTestId('calculatorResult')).toHaveCount(0);
  await app.auditScreen('calculator-error-en');
});

test('a result is charted, saved, reopened and deleted, offline', async ({ app }) => {
  await openCalculatorOffline(app);
  await fillFields(app, {
    ...AMOUNT_FIELDS,
    'Current age': '45',
    'Life expectancy': '85',
    'Expected return': '2',
  });
  await app.pressButton('Calculate');
  const result = app.getByTestId('calculatorResult');
  const expectedText =
    'Shortfall at age 65HK$2,580,000.00Total neededHK$3,600,000.00Projected savingsHK$1,020,000.00';
  await expect(result).toContainText(expectedText);
  await expect(result).toContainText('in today’s dollars');
  await app.getByRole('img', /^Savings go from/).click({ position: { x: 1, y: 80 } });
  await expect(app.getByTestId('chartReadout')).toContainText('Age 45Projected savingsHK$300,000.00');

  await app.pressButton('Save scenario');
  await fillFields(app, { 'Scenario name': 'Cautious' });
  await app.pressDialogButton('Save');
  await expect(app.getButton('Saved')).toBeDisabled();
  await expect.poll(async () => (await app.readStorage())['persist:scenarios']).toContain('Cautious');
  await app.auditScreen('calculator-result-en');

  await app.pressButton('Edit figures');
  await fillFields(app, { 'Monthly spending in retirement': '4000' });
  await app.pressButton('Calculate');
  await expect(result).toContainText('Surplus at age 65HK$60,000.00');
  await app.pressButton(/^Cautious/);
  await app.pressDialogButton('Discard');
  await expect(result).toContainText(expectedText);

  await app.pressButton('Delete Cautious');
  await app.pressDialogButton('Delete');
  await expect(app.getByText('Saved scenarios')).toHaveCount(0);
});

test('the calculator passes the screen audit in zh-Hant', async ({ app }) => {
  await app.open('/calculator', { language: 'zh-Hant' });
  await fillFields(app, {
    現時年齡: '30',
    現有儲蓄: '12345678.90',
    每月供款: '3000',
    退休後每月開支: '80000',
  });
  await app.auditScreen('calculator-zh-Hant');
  await app.pressButton('計算');
  await expect(app.getByText('65歲時的盈餘')).toBeVisible();
  await app.auditScreen('calculator-result-zh-Hant');
});
