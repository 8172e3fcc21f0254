export function describeRiskClass({ riskClass }, t) {
  return riskClass ? t('common.riskClass', { riskClass }) : t('common.notRated');
}

/** Joins the non-empty `parts` of a caption. The spaces inside a part do not break a line. */
export function joinCaption(parts) {
  return parts
    .filter(Boolean)
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
}
