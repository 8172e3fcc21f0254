import { createPageRouter } from './createPageRouter.js';
import { findAuthorizationParameters, getPageLanguage, getParameter } from './parameters.js';
import { sendOneTimeCode } from '../oneTimeCodes.js';
import { getPasswordLink, requestPasswordLink, setPassword } from '../passwordReset.js';
import { findPasswordViolation } from '../passwordRules.js';

/** Returns a handler that shows `template`, with a way back to sign-in if the member came from there. */
function createViewHandler(template) {
  return ({ config }, request, response) => {
    const parameters = findAuthorizationParameters(request, config);
    response.locals.view = { template, parameters, hiddenFields: parameters };
  };
}

async function submitLinkRequest(context, request, response) {
  const parameters = findAuthorizationParameters(request, context.config);
  const username = getParameter(request, 'username');
  const language = getPageLanguage(request);
  response.locals.view = { template: 'requestLink', parameters, hiddenFields: parameters, username };
  await requestPasswordLink(context, { username, ipAddress: request.ip, language });
  response.redirect(303, `link-sent?${new URLSearchParams({ ...parameters, ui_locales: language })}`);
}

// Opening the link sends no code, because mail scanners open links too.
async function openLink(context, request, response) {
  response.locals.view = { template: 'requestLink' };
  const link = await getPasswordLink(context, getParameter(request, 'token'));
  response.locals.view = {
    template: 'sendCode',
    hiddenFields: { token: link.token },
    memberId: link.memberId,
    maskedMobile: link.maskedMobile,
    restartView: { template: 'requestLink', isLinkLocked: true },
  };
  return link;
}

async function submitNewPassword(context, request, response, link) {
  const password = getParameter(request, 'newPassword');
  const otpCode = getParameter(request, 'otpCode');
  const isConfirmed = password === getParameter(request, 'confirmPassword');
  const violation = findPasswordViolation(password, link.identifiers) ?? (isConfirmed ? null : 'mismatch');
  if (violation) {
    Object.assign(response.locals.view, { violation, otpCode });
    return;
  }
  const language = getPageLanguage(request);
  await setPassword(context, link, { password, otpCode, ipAddress: request.ip, language });
  response.redirect(303, `password-saved?ui_locales=${language}`);
}

async function submitLinkForm(context, request, response) {
  const link = await openLink(context, request, response);
  const { view } = response.locals;
  const intent = getParameter(request, 'intent');
  const sendCode = () => sendOneTimeCode(context, link, getPageLanguage(request));

  if (intent === 'send') await sendCode();
  view.template = 'setPassword';
  if (intent === 'resend') {
    await sendCode();
    view.isCodeResent = true;
  }
  if (!intent) await submitNewPassword(context, request, response, link);
}

export function createPasswordResetRouter(context) {
  return createPageRouter(context, [
    ['get', '/auth/reset', createViewHandler('requestLink')],
    ['post', '/auth/reset', submitLinkRequest],
    ['get', '/auth/link-sent', createViewHandler('linkSent')],
    ['get', '/auth/password', openLink],
    ['post', '/auth/password', submitLinkForm],
    ['get', '/auth/password-saved', createViewHandler('passwordSaved')],
  ]);
}
