import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

const readText = (relativePath) => readFile(new URL(relativePath, import.meta.url), 'utf8');

// The server has its own copy, so that it can be deployed without the app's files.
test("the hosted pages' logo equals the app's", async () => {
  assert.equal(await readText('assets/logo.svg'), await readText('../../../../assets/logo.svg'));
});
