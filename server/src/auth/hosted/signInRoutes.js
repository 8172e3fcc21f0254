import { createPageRouter } from './createPageRouter.js';
import { getAuthorizationParameters, getPageLanguage, getParameter } from './parameters.js';
import { sendOneTimeCode } from '../oneTimeCodes.js';
import { authenticatePassword } from '../passwords.js';
import { completeSignInAttempt, getSignInAttempt, startSignInAttempt } from '../signIn.js';

function createCodeView(parameters, { token, maskedMobile }) {
  return {
    template: 'signInCode',
    hiddenFields: { ...parameters, attempt: token },
    parameters,
    maskedMobile,
  };
}

function showPasswordForm({ config }, request, response) {
  response.locals.view = { template: 'signIn', hiddenFields: getAuthorizationParameters(request, config) };
}

async function submitPasswordForm(context, request, response) {
  const parameters = getAuthorizationParameters(request, context.config);
  const username = getParameter(request, 'username');
  response.locals.view = { template: 'signIn', hiddenFields: parameters, username };

  const password = getParameter(request, 'password');
  const attempt = await startSignInAttempt(context, {
    memberId: await authenticatePassword(context, { username, password, ipAddress: request.ip }),
    redirectUri: parameters.redirect_uri,
    codeChallenge: parameters.code_challenge,
    language: getPageLanguage(request),
  });
  response.locals.view = createCodeView(parameters, attempt);
}

function buildRedirectUrl(parameters, code) {
  const url = new URL(parameters.redirect_uri);
  url.searchParams.set('code', code);
  url.searchParams.set('state', parameters.state);
  return url.href;
}

async function submitCodeForm(context, request, response) {
  const parameters = getAuthorizationParameters(request, context.config);
  const restartView = { template: 'signIn', hiddenFields: parameters };
  response.locals.view = restartView;
  const attempt = await getSignInAttempt(context, {
    token: getParameter(request, 'attempt'),
    redirectUri: parameters.redirect_uri,
    codeChallenge: parameters.code_challenge,
  });
  response.locals.view = { ...createCodeView(parameters, attempt), restartView };

  const intent = getParameter(request, 'intent');
  if (intent === 'resend') {
    await sendOneTimeCode(context, attempt, getPageLanguage(request));
    response.locals.view.isCodeResent = true;
  } else if (!intent) {
    const otpCode = getParameter(request, 'otpCode');
    const code = await completeSignInAttempt(context, attempt, { otpCode, ipAddress: request.ip });
    response.redirect(303, buildRedirectUrl(parameters, code));
  }
}

export function createSignInRouter(context) {
  return createPageRouter(context, [
    ['get', '/auth/authorize', showPasswordForm],
    ['post', '/auth/authorize', submitPasswordForm],
    // A browser that restores a discarded tab requests the form's URL with GET.
    ['get', '/auth/verify', showPasswordForm],
    ['post', '/auth/verify', submitCodeForm],
  ]);
}
