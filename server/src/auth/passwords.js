import { hash, verify } from '@node-rs/argon2';

import { identifyMember } from './members.js';
import { assertBelowLimits, getAddressCounter, getCounter, incrementCounters } from './rateLimits.js';
import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';

// The algorithm is the library's default, Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password) {
  return hash(password, ARGON2_OPTIONS);
}

async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password);
  // The same work as a verification, so that the response time does not reveal who is a member.
  await hashPassword(password);
  return false;
}

/** Resolves to the member's ID. An unknown member and a wrong password both throw `credentialsIncorrect`. */
export async function authenticatePassword({ pool, clock }, { username, password, ipAddress }) {
  const now = clock.now();
  const { member, subject } = await identifyMember(pool, username);
  const counters = [
    getCounter('passwordFailuresPerMember', subject),
    getAddressCounter('failuresPerAddress', ipAddress),
  ];
  await assertBelowLimits(pool, counters, now);
  const isCorrect = await verifyPassword(member?.passwordHash, password);
  await runInTransaction(pool, (client) =>
    incrementCounters(client, counters, { now, increment: isCorrect ? 0 : 1 }),
  );
  if (!isCorrect) throw new ApiError('credentialsIncorrect');
  return member.id;
}
