import { expect } from '@playwright/test';

import { buildInstruction, buildTargets, submitInstruction } from '../../server/testing/switchFixtures.js';

export const TARGETS = { 'Global Bond Fund': '60', 'Hong Kong Equity Fund': '40' };

/** Submits a switch of `member` two weeks ago, so it is due at any time. Resolves to its reference. */
export async function submitByApi(server, { memberId }, overrides) {
  server.clock.advance({ weeks: -2 });
  const targets = buildTargets({ 'BMT-APS': 70, 'BMT-GBF': 30 });
  const ref = await submitInstruction(
    server,
    await server.signIn(memberId),
    buildInstruction({ targets, ...overrides }),
  );
  server.clock.setTime(undefined);
  return ref;
}

export async function selectType(app, name) {
  await app.getByRole('radio', name).click();
  await app.pressButton('Next');
}

export async function enterTargets(app, textsByFundName) {
  for (const [fundName, text] of Object.entries(textsByFundName)) {
    await app.getByRole('textbox', fundName).fill(text);
  }
}

export async function goToReauthentication(app) {
  await selectType(app, /Both/);
  await enterTargets(app, TARGETS);
  await app.pressButton('Next');
  await app.getByRole('checkbox').click();
  await app.pressButton('Next');
}

/** Submits with `otpCode`, by default the one that was sent. */
export async function submitWithCode(app, otpCode) {
  await expect(app.getByText(/We texted a code/)).toBeVisible();
  await app.getByRole('textbox', 'One-time code').fill(otpCode ?? app.getLatestOtpCode());
  await app.pressButton('Submit switch');
}

export function readSwitchRef(app) {
  return app.getByText(/^SW\d{8}$/).textContent();
}
