/**
 * Splits the integer `total` in proportion to `weights` (non-negative integers or BigInts) into integers
 * that sum to exactly `total`. Equal remainders favour the lower index. All-zero weights count as equal.
 */
export function allocateByLargestRemainder(total, weights) {
  const hasWeight = weights.some((weight) => weight > 0);
  const exactWeights = weights.map((weight) => (hasWeight ? BigInt(weight) : 1n));
  const weightTotal = exactWeights.reduce((sum, weight) => sum + weight, 0n);
  const shares = exactWeights.map((weight, index) => {
    const product = BigInt(total) * weight;
    return { index, quotient: Number(product / weightTotal), remainder: product % weightTotal };
  });
  const shortfall = shares.reduce((rest, share) => rest - share.quotient, total);
  const rankedShares = [...shares].sort(
    (left, right) => Number(right.remainder - left.remainder) || left.index - right.index,
  );
  for (const share of rankedShares.slice(0, shortfall)) share.quotient += 1;
  return shares.map((share) => share.quotient);
}
