import { TRANSACTION_SIGNS } from '@banyan/domain/transactionKinds';

/** Applies the sign of a transaction's `kind` to its amount or units, a positive decimal string. */
export function applyKindSign(kind, value) {
  return TRANSACTION_SIGNS[kind] < 0 ? `-${value}` : value;
}
