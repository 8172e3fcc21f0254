import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';

import { runBackoffice } from '../../testing/childProcesses.js';
import { buildTargets, startSwitchServer } from '../../testing/switchFixtures.js';

const CSV_HEADER = '\uFEFFref,status,member_id,account_no,type,submitted_at,dealing_date,fund_id,percent';

const server = await startSwitchServer();
after(() => server.close());

const runCommand = (...commandArguments) =>
  runBackoffice(server.environment, ['switches', ...commandArguments]);

test('an operator exports, processes, completes and rejects switches', async () => {
  // The commands use the system clock, so the switches are submitted in the past.
  await server.reset('2024-03-04T10:00:00+08:00');
  const ref = await server.submit();
  const directionRef = await server.submit({
    accountNo: 'A2',
    type: 'direction',
    targets: buildTargets({ bond: 100 }),
  });
  const dates = '2024-03-04T10:00:00.000+08:00,2024-03-04';

  assert.equal(
    (await runCommand('process', directionRef.toLowerCase())).stdout,
    `${directionRef} is now Processing\nswitches: 1 moved to Processing, 0 already done, 0 left unchanged.\n`,
  );
  const directionLine = `${directionRef},Processing,M1,A2,direction,${dates},bond,100`;
  assert.deepEqual((await runCommand('list')).stdout.split('\r\n'), [
    CSV_HEADER,
    `${ref},Submitted,M1,A1,both,${dates},bond,60`,
    `${ref},Submitted,M1,A1,both,${dates},equity,40`,
    directionLine,
    '',
  ]);
  const outputPath = path.join(server.temporaryDirectory, 'switches.csv');
  await runCommand('list', '--status', 'processing', '--output', outputPath);
  assert.equal(await readFile(outputPath, 'utf8'), `${CSV_HEADER}\r\n${directionLine}\r\n`);

  assert.equal((await runCommand('process')).exitCode, 0);
  const completion = await runCommand('complete');
  assert.equal(completion.exitCode, 1);
  assert.match(completion.stdout, new RegExp(`^${directionRef} is now Completed`));
  assert.match(completion.stderr, new RegExp(`^error: ${ref} has no transactions`));

  assert.match((await runCommand('reject', ref, '--reason', ' ')).stderr, /--reason.*1 to 500 characters/);
  assert.equal((await runCommand('reject', ref, '--reason', 'The fund is suspended.')).exitCode, 0);
  assert.equal((await server.readSwitch(ref)).reason, 'The fund is suspended.');
});
