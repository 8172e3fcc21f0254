import { createApiClient } from './apiClient';
import { createCredentials } from './credentials';
import { createLedger } from './ledger/createLedger';
import { createPushService } from './pushService';
import { createResponseCache } from './responseCache';

/** Returns the stateful services, which thunks, listeners and endpoints receive as `extra`. */
export function createServices(platform) {
  const credentials = createCredentials(platform);
  const apiClient = createApiClient({ apiUrl: platform.apiUrl, credentials });
  return {
    platform,
    credentials,
    apiClient,
    pushService: createPushService({ platform, credentials, apiClient }),
    ledger: createLedger(platform),
    responseCache: createResponseCache(platform),
  };
}
