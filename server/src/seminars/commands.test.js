import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { runBackoffice } from '../../testing/childProcesses.js';
import { queryArrays } from '../../testing/importFixtures.js';
import { insertMembers } from '../../testing/insertRows.js';
import { DISTANT_TIMES, importSeminar } from '../../testing/seminarFixtures.js';
import { registerDevice } from '../../testing/testDevices.js';
import { startTestServer } from '../../testing/testServer.js';

describe('seminars commands', () => {
  let server;
  before(async () => {
    server = await startTestServer();
    await insertMembers(server.pool, ['A'], { name_en: '=1+1', name_zh: '陳美玲' });
    await insertMembers(server.pool, ['B', 'C']);
    await importSeminar(server, 'S1', { ...DISTANT_TIMES, capacity: 1 });
  });
  after(() => server.close());

  async function runCommand(commandLine, expectedExitCode = 0) {
    const { exitCode, stdout, stderr } = await runBackoffice(server.environment, [
      'seminars',
      ...commandLine.split(' '),
    ]);
    assert.equal(exitCode, expectedExitCode, stderr);
    return expectedExitCode === 0 ? stdout : stderr;
  }

  it('serves hotline requests under the rules of the API, and exports spreadsheet-safe CSV', async () => {
    const device = await registerDevice(server, { memberId: 'A' });
    assert.match(await runCommand('register S1 A'), /A is now registered with confirmation code S-/);
    assert.match(await runCommand('register S1 A'), /nothing was changed/);
    assert.match(await runCommand('register S1 C', 1), /S1 is full; add --waitlist/);
    assert.match(await runCommand('register S1 C --waitlist'), /number 1 on the waiting list/);
    await runCommand('register S1 B --waitlist');

    const [header, ...lines] = (await runCommand('list-attendees S1')).split('\r\n');
    assert.match(header, /^\uFEFFstatus,waitlist_position,confirmation_code,member_id,name_en/);
    assert.match(
      lines.join('\n'),
      /^registered,,S-[\d-]+,A,"'=1\+1",陳美玲,.+\nwaiting,1,,C,.+\nwaiting,2,,B,.+\n$/,
    );

    await runCommand('unregister S1 C');
    await runCommand('unregister S1 A');
    assert.deepEqual(
      await queryArrays(server.pool, 'SELECT member_id, waitlist_position FROM seminar_participants'),
      [['B', null]],
    );
    assert.deepEqual(
      (await device.listMessages()).map(({ title, silent }) => [title, silent]),
      [
        ['Registration confirmed: Market outlook', false],
        ['Registration cancelled: Market outlook', false],
      ],
    );
    assert.deepEqual(await queryArrays(server.pool, 'SELECT count(*)::integer FROM audit_entries'), [[5]]);
  });

  it('names an unknown seminar or member', async () => {
    assert.match(await runCommand('list-attendees S9', 1), /"S9" is not among the imported seminars/);
    assert.match(await runCommand('register S1 X', 1), /"X" is not among the imported members/);
  });
});
