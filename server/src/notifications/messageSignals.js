export async function attachMessageSignals() {
  return { async close() {} };
}
