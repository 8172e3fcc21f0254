import express from 'express';

import { findSeminar, listMemberSeminars, listUpcomingSeminars } from './queries.js';
import { changeRegistrations } from './registrations.js';
import { createListSerialiser, formatSeminar } from './responses.js';
import { getCounter, incrementCounters } from '../auth/rateLimits.js';
import { requireMember } from '../auth/requireMember.js';
import { createBatchQueue } from '../database/batchQueue.js';
import { runInTransaction } from '../database/pool.js';
import { ApiError } from '../http/ApiError.js';
import { getRequestLanguage } from '../http/language.js';

const getViewer = (request) => ({ memberId: request.memberId, language: getRequestLanguage(request) });

/** Concurrent requests share one query, which starts after each of them, so seat counts are never stale. */
function createListHandler({ pool, clock }) {
  const enqueueRead = createBatchQueue(async (language, memberIds) =>
    createListSerialiser(await listUpcomingSeminars(pool, { memberIds, now: clock.now() }), language),
  );
  return async (request, response) => {
    const { memberId, language } = getViewer(request);
    const serialiseList = await enqueueRead(language, memberId);
    response.type('json').send(serialiseList(memberId));
  };
}

/**
 * Concurrent requests for one seminar share a transaction. They would otherwise wait for its row lock one commit
 * at a time, each holding a connection that other routes need.
 */
function createChangeHandler({ pool, clock }, action) {
  const enqueueChange = createBatchQueue((seminarId, memberIds) =>
    runInTransaction(pool, (client) =>
      changeRegistrations(client, { action, seminarId, memberIds, isSilent: true, clock }),
    ),
  );
  return async (request, response) => {
    const getResult = await enqueueChange(request.params.id, request.memberId);
    response.json(formatSeminar(getResult(request.memberId), getViewer(request)));
  };
}

/** A member must cancel to register again, so this bounds the emails of both at no cost to registration. */
function limitCancellations({ pool, clock }) {
  return async ({ memberId }, _response, next) => {
    const counter = getCounter('seminarCancellationsPerMember', memberId);
    await runInTransaction(pool, (client) => incrementCounters(client, [counter], { now: clock.now() }));
    next();
  };
}

export function createSeminarRouter(context) {
  const { pool } = context;
  const router = express.Router();
  const authenticateMember = requireMember(context);

  router.get('/seminars', authenticateMember, createListHandler(context));

  router.get('/seminars/:id', authenticateMember, async (request, response) => {
    const row = await findSeminar(pool, { seminarId: request.params.id, memberIds: [request.memberId] });
    if (!row) throw new ApiError('notFound');
    response.json(formatSeminar(row, getViewer(request)));
  });

  router
    .route('/seminars/:id/registration')
    .put(authenticateMember, createChangeHandler(context, 'register'))
    .delete(authenticateMember, limitCancellations(context), createChangeHandler(context, 'unregister'));

  router
    .route('/seminars/:id/waitlist')
    .put(authenticateMember, createChangeHandler(context, 'joinWaitlist'))
    .delete(authenticateMember, createChangeHandler(context, 'leaveWaitlist'));

  router.get('/seminar-registrations', authenticateMember, async (request, response) => {
    const viewer = getViewer(request);
    const rows = await listMemberSeminars(pool, viewer.memberId);
    response.json({ items: rows.map((row) => formatSeminar(row, viewer)) });
  });

  return router;
}
