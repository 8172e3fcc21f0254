import { MASTER_TRUST_FUNDS, MASTER_TRUST_SCHEME } from './masterTrust.js';
import { VALUE_FUNDS, VALUE_SCHEME } from './valueScheme.js';

export const SCHEMES = [MASTER_TRUST_SCHEME, VALUE_SCHEME];

/** Rows of the `funds` import, each with the `priceModel` that prices.js reads. */
export const FUNDS = [...MASTER_TRUST_FUNDS, ...VALUE_FUNDS];
