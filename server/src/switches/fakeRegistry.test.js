import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { dealPendingSwitches } from '../../../dev/registry/dealPendingSwitches.js';
import { buildTransaction } from '../../testing/accountFixtures.js';
import { insertRows } from '../../testing/insertRows.js';
import { buildTargets, DEALING_DATE, startSwitchServer } from '../../testing/switchFixtures.js';

const server = await startSwitchServer();
after(() => server.close());

// Before the cutoff, after it, on a Saturday and on Good Friday.
for (const localTime of ['2027-03-01T10:00', '2027-03-02T23:30', '2027-03-06T00:10', '2027-03-26T12:00']) {
  test(`the fake registry completes a switch that was just submitted at ${localTime}`, async () => {
    await server.reset(`${localTime}:00+08:00`);
    await insertRows(server.pool, 'transactions', [
      buildTransaction(DEALING_DATE, 500, 50.0003, { contribution_source: 'employerVoluntary' }),
    ]);
    const ref = await server.submit({ targets: buildTargets({ growth: 67, bond: 33 }) });
    assert.deepEqual((await dealPendingSwitches(server)).changedRefs, [ref]);
    assert.deepEqual(await dealPendingSwitches(server), { changedRefs: [], unchangedRefs: [], problems: [] });

    const { holdings, direction, sourceBalances } = await server.readAccount();
    assert.deepEqual(
      holdings.map(({ fundId, value }) => `${fundId} ${value}`),
      ['growth 1005.00', 'bond 495.00'],
    );
    assert.deepEqual(
      sourceBalances.map(({ balance }) => balance),
      ['1000.00', '500.00'],
    );
    assert.deepEqual(direction, buildTargets({ growth: '67', bond: '33' }));
  });
}
