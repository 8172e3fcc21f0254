/**
 * Waits until no other import or switch command is running, and excludes them until the transaction of `client`
 * ends, because the checks of each read tables that the others write.
 */
export async function acquireImportLock(client) {
  // JIT compilation costs the one-off statements that follow more than it saves.
  await client.query(`SELECT pg_advisory_xact_lock(hashtext('backoffice import')); SET LOCAL jit = off`);
}
