import { createApiClient } from './apiClient';
import { createCredentials } from './credentials';
import { createLedger } from './ledger/createLedger';
import { createResponseCache } from './responseCache';

/** Returns the stateful services, which thunks, listeners and endpoints receive as `extra`. */
export function createServices(platform) {
  const credentials = createCredentials(platform);
  return {
    platform,
    credentials,
    apiClient: createApiClient({ apiUrl: platform.apiUrl, credentials }),
    ledger: createLedger(platform),
    responseCache: createResponseCache(platform),
  };
}
