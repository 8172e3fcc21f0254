import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { hash } from '@node-rs/argon2';

import { importRows } from '../../../dev/seed/importRows.js';
import {
  assertProblems,
  queryArrays,
  resetImportFixtures,
  writeImportFile,
} from '../../testing/importFixtures.js';
import { startTestServer } from '../../testing/testServer.js';
import { runImport } from '../backoffice/runImport.js';

const context = await startTestServer({ now: '2024-07-01T00:30:00+08:00' });
const { pool } = context;
beforeEach(() => resetImportFixtures(pool));
after(context.close);

const PASSWORD_HASH = await hash('earlier portal password');

const buildMember = (id, overrides) => ({
  id,
  name_en: 'Chan Tai Man',
  mobile: '9123 4567',
  email: 'chan@example.com',
  ...overrides,
});
const importMembers = (rows, options) => importRows(context, 'members', rows, options);
const readCredentials = () => queryArrays(pool, 'SELECT username, password_hash FROM members');

test('a username and password hash apply only where none is stored', async () => {
  const member = buildMember('M1', { username: 'chan', password_hash: PASSWORD_HASH });
  await importMembers([member]);
  assert.deepEqual(await readCredentials(), [['chan', PASSWORD_HASH]]);

  await pool.query(`UPDATE members SET username = 'taiman', password_hash = 'hash after reset'`);
  assert.equal((await importMembers([member])).unchangedCount, 1);
  assert.equal((await importMembers([{ ...member, name_en: 'Renamed', username: '' }])).correctedCount, 1);
  assert.deepEqual(await readCredentials(), [['taiman', 'hash after reset']]);
});

test('an ID or username identifies one member in any letter case', async () => {
  await importMembers([buildMember('M1', { username: 'chan' })]);
  const rows = [
    buildMember('m1'),
    buildMember('Chan'),
    buildMember('M2', { username: 'CHAN' }),
    buildMember('M3', { username: 'm4' }),
    buildMember('M4'),
    buildMember('M5', { username: 'm5' }),
  ];
  await assertProblems(importMembers(rows), [
    [2, 'id', /member M1/],
    [3, 'id', /member M1/],
    [4, 'username', /also the ID or username/],
    [5, 'username', /member M4/],
    [6, 'id', /member M3/],
  ]);
});

test('the audit table holds no password hash', async () => {
  const member = buildMember('M2', { password_hash: PASSWORD_HASH });
  await importMembers([member]);
  await importMembers([{ ...member, name_en: 'Renamed' }]);
  await importMembers([member], { isDelete: true });
  const entries = await queryArrays(pool, 'TABLE audit_entries');
  assert.equal(entries.length, 2);
  assert.doesNotMatch(JSON.stringify(entries), /argon2/);
});

test('no message holds a password hash, even from a misaligned file', async () => {
  const digest = PASSWORD_HASH.split('$').at(-1);
  const header = 'id,name_en,mobile,email,password_hash\n';
  const leadingCells = 'M2,Chan,91234567,chan@example.com';
  const contents = [
    `${header}${leadingCells},${digest}`,
    `${header}${leadingCells},${PASSWORD_HASH}`,
    `${header}M2,Chan,91234567,"${PASSWORD_HASH}"`,
    `${leadingCells},"${PASSWORD_HASH}"`,
  ];
  for (const content of contents) {
    const filePath = await writeImportFile(context, content);
    await assert.rejects(
      runImport(context, { type: 'members', filePath }),
      ({ message }) => /row 2|missing columns/.test(message) && !message.includes(digest.slice(0, 10)),
    );
  }
});
