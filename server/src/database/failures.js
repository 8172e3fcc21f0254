const SOCKET_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;

// Connection failure, deadlock, exhausted resources, shutdown, timeouts, and a primary that became read-only.
const SQLSTATE_PATTERN = /^(08|40P01|53|57|25P03|25006)/;

// pg gives its own errors for a lost connection or a timeout no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client .* is not queryable|Query read timeout|timeout exceeded when trying to connect)/;

/** Returns whether `error` reports an outage or overload of PostgreSQL, after which a retry can succeed. */
export function isDatabaseUnavailable({ code, message }) {
  return (
    SOCKET_CODE_PATTERN.test(code) || SQLSTATE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message)
  );
}

/** Returns the message that an operator sees when `error` ends a command or the API's start-up. */
export function formatFatalError(error) {
  if (!isDatabaseUnavailable(error)) return `error: ${error.message}`;
  // A refused connection to a dual-stack host is an AggregateError with an empty message.
  const cause = error.message || error.errors[0].message;
  return `error: PostgreSQL is unavailable (${cause}); check the server and DATABASE_URL, then try again`;
}
