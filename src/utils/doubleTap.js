const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Resolves as `promise` does, but not within the interval of a double tap. A button that is pending meanwhile
 * absorbs the second tap, which would otherwise land on the button that replaces it.
 */
export async function delayPastDoubleTap(promise) {
  const delay = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  const [result] = await Promise.all([promise, delay]);
  return result;
}
