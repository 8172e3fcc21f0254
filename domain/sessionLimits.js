/** The app ends a member session after this long without user input. */
export const SESSION_IDLE_TIMEOUT_MS = 15 * 60_000;

/** Minimum interval between `POST /auth/refresh` calls. The server adds it to the idle timeout. */
export const SESSION_REFRESH_INTERVAL_MS = 60_000;
