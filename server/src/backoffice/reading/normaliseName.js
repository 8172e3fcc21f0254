/** Reduces a header or enumerated value to lower-case letters and digits: `Fund ID` equals `fund_id`. */
export function normaliseName(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
