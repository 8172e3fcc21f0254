import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findPasswordViolation } from './passwordRules.js';

const CASES = [
  [null, ['ferry lantern mango', 'tq8#Lw2!zR5v', '天星小輪橫渡維多利亞海港', 'my banyan grows slowly']],
  ['tooShort', ['', 'tq8#Lw2!zR5', '𠮷𠝹𡃁𨋢𠺢𠻺']],
  ['tooLong', ['ferry lantern'.repeat(10)]],
  ['containsIdentifier', ['ferry m1002003 mango', 'Chan.TaiMan-2027']],
  [
    'predictable',
    [
      'aaaaaaaaaaaa',
      '123456789012',
      'Password1234',
      'P@ssw0rd123456',
      'BanyanMPF2027',
      'abcdefghijkl',
      'qwertyuiopasdf',
    ],
  ],
];

for (const [expectedViolation, passwords] of CASES) {
  test(`findPasswordViolation returns ${expectedViolation}`, () => {
    for (const password of passwords) {
      assert.equal(findPasswordViolation(password, ['M1002003', 'chan.taiman']), expectedViolation, password);
    }
  });
}
