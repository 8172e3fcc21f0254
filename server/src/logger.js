import pino from 'pino';

/** Keeps only an error's identity: driver errors carry row values in `detail`, body errors in `body`. */
function serialiseError(error) {
  return error && { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export const LOG_SERIALISERS = { err: serialiseError };

export function createLogger({ logLevel }) {
  return pino({ level: logLevel, serializers: LOG_SERIALISERS });
}
