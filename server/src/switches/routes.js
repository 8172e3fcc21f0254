import { getLocalisedField } from '@banyan/domain/languages';
import express from 'express';

import { createAccountReader } from './accountReader.js';
import { cancelSwitch, checkInstruction, submitSwitch } from './instructions.js';
import { findSwitchByRef, listMemberSwitches } from './queries.js';
import { requireMember } from '../auth/requireMember.js';
import { ApiError } from '../http/ApiError.js';
import { getRequestLanguage } from '../http/language.js';

const PAGE_SIZE = 50;

function formatSwitch(fundSwitch, language) {
  const { ref, accountNo, accountType, type, targets, status, dealingDate } = fundSwitch;
  const submittedAt = fundSwitch.submittedAt.toISOString();
  const reason = getLocalisedField(fundSwitch, 'reason', language);
  return { ref, accountNo, accountType, type, targets, status, submittedAt, dealingDate, reason };
}

export function createSwitchRouter(context) {
  const { config, pool, clock } = context;
  const switchContext = { ...context, readAccount: createAccountReader(pool) };
  const router = express.Router();

  router.get('/switches', requireMember(context), async (request, response) => {
    const { memberId, query } = request;
    const rows = await listMemberSwitches(pool, { ...query, memberId, limit: PAGE_SIZE + 1 });
    const language = getRequestLanguage(request);
    response.json({
      items: rows.slice(0, PAGE_SIZE).map((row) => formatSwitch(row, language)),
      nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].id : null,
    });
  });

  router.post('/switches', requireMember(context), async (request, response) => {
    response.status(201).json(await submitSwitch(switchContext, request));
  });

  router.post('/switches/preview', requireMember(context), async ({ memberId, body }, response) => {
    const submission = { memberId, instruction: body, now: clock.now() };
    const dealingDate = await checkInstruction(switchContext, pool, submission);
    response.json({ dealingDate, cutoffTime: config.dealingCutoff });
  });

  router.get('/switches/:ref', requireMember(context), async (request, response) => {
    const fundSwitch = await findSwitchByRef(pool, { memberId: request.memberId, ref: request.params.ref });
    if (!fundSwitch) throw new ApiError('notFound');
    response.json(formatSwitch(fundSwitch, getRequestLanguage(request)));
  });

  router.post('/switches/:ref/cancel', requireMember(context), async (request, response) => {
    const fundSwitch = await cancelSwitch(context, { memberId: request.memberId, ref: request.params.ref });
    response.json(formatSwitch(fundSwitch, getRequestLanguage(request)));
  });

  return router;
}
