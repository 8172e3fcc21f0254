import { matchLanguage } from '@banyan/domain/languages';

import { ApiError } from '../../http/ApiError.js';
import { getRequestLanguage } from '../../http/language.js';

const AUTHORIZATION_PARAMETER_PATTERNS = {
  response_type: /^code$/,
  client_id: /^banyan-mpf$/,
  state: /^[ -~]{1,512}$/,
  code_challenge: /^[\w-]{43}$/,
  code_challenge_method: /^S256$/,
};

/** Returns a form field of a POST or a query parameter of a GET. An absent or repeated one is ''. */
export function getParameter(request, name) {
  const value = (request.method === 'POST' ? request.body : request.query)?.[name];
  return typeof value === 'string' ? value : '';
}

export function getPageLanguage(request) {
  const languageTags = getParameter(request, 'ui_locales');
  return languageTags ? matchLanguage(languageTags) : getRequestLanguage(request);
}

/** Returns the OAuth parameters, which each page passes to the next, or null if any is invalid. */
export function findAuthorizationParameters(request, { authRedirectUris }) {
  const parameters = { redirect_uri: getParameter(request, 'redirect_uri') };
  for (const [name, pattern] of Object.entries(AUTHORIZATION_PARAMETER_PATTERNS)) {
    parameters[name] = getParameter(request, name);
    if (!pattern.test(parameters[name])) return null;
  }
  return authRedirectUris.includes(parameters.redirect_uri) ? parameters : null;
}

export function getAuthorizationParameters(request, config) {
  const parameters = findAuthorizationParameters(request, config);
  if (!parameters) throw new ApiError('invalidAuthorizationRequest');
  return parameters;
}
