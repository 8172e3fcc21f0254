import express from 'express';

import {
  createBiometricSession,
  enrolBiometricCredential,
  revokeBiometricCredential,
} from './biometricCredentials.js';
import { sendOneTimeCode } from './oneTimeCodes.js';
import { findDeviceTokenHash, getSessionScope } from './requestIdentity.js';
import { findAccessToken, getAccessTokenHash, requireMember } from './requireMember.js';
import { deleteSession, extendSession } from './sessions.js';
import { redeemAuthorizationCode } from './signIn.js';
import { getRequestLanguage } from '../http/language.js';
import { getDeviceTokenHash } from '../notifications/requireDevice.js';

export function createAuthRouter(context) {
  const { pool, clock } = context;
  const router = express.Router();

  router.post('/auth/session', async (request, response) => {
    const { grantType, credential } = request.body;
    const session =
      grantType === 'biometric'
        ? await createBiometricSession(context, { credential, deviceTokenHash: findDeviceTokenHash(request) })
        : await redeemAuthorizationCode(context, request.body);
    response.json(session);
  });

  router.post('/auth/refresh', async (request, response) => {
    const session = await extendSession(pool, { tokenHash: getAccessTokenHash(request), now: clock.now() });
    response.json({ accessToken: findAccessToken(request), ...session });
  });

  router.post('/auth/logout', async (request, response) => {
    const deviceTokenHash = findDeviceTokenHash(request);
    if (deviceTokenHash) await revokeBiometricCredential(pool, deviceTokenHash);
    if (findAccessToken(request)) await deleteSession(pool, getAccessTokenHash(request));
    response.status(204).end();
  });

  router.post('/auth/otp', requireMember(context), async (request, response) => {
    const scope = getSessionScope(request, request.body?.purpose ?? 'switch');
    response.json(await sendOneTimeCode(context, scope, getRequestLanguage(request)));
  });

  router.put('/auth/biometric-credential', requireMember(context), async (request, response) => {
    const scope = getSessionScope(request, 'biometricEnrolment');
    const credential = await enrolBiometricCredential(context, scope, {
      deviceTokenHash: getDeviceTokenHash(request),
      otpCode: request.body?.otpCode,
      ipAddress: request.ip,
    });
    response.json({ credential });
  });

  router.delete('/auth/biometric-credential', async (request, response) => {
    await revokeBiometricCredential(pool, getDeviceTokenHash(request));
    response.status(204).end();
  });

  return router;
}
