import { matchLanguage } from '@banyan/domain/languages';

/** Returns the supported language for the most preferred tag of the Accept-Language header. */
export function getRequestLanguage(request) {
  return matchLanguage(request.acceptsLanguages()[0]);
}
