import { ERROR_CATALOGUE } from './errorCatalogue.js';

/** A refusal with an entry in the error catalogue. `headers` are added to the response. */
export class ApiError extends Error {
  constructor(code, { headers = {}, cause } = {}) {
    const definition = ERROR_CATALOGUE[code];
    if (!definition) throw new RangeError(`code must be in the error catalogue, received "${code}"`);
    super(definition.en, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = definition.status;
    this.headers = headers;
  }

  getReason(language) {
    return ERROR_CATALOGUE[this.code][language];
  }
}
