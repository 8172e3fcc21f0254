/** The sign that each kind of transaction applies to its positive `amount` and `units`. */
export const TRANSACTION_SIGNS = {
  contribution: 1,
  transferIn: 1,
  withdrawal: -1,
  transferOut: -1,
  forfeiture: -1,
  switchIn: 1,
  switchOut: -1,
  rebate: 1,
  fee: -1,
};

export const TRANSACTION_KINDS = Object.keys(TRANSACTION_SIGNS);

export const SWITCH_KINDS = ['switchIn', 'switchOut'];

/** In display order. */
export const CONTRIBUTION_SOURCES = [
  'employerMandatory',
  'employeeMandatory',
  'employerVoluntary',
  'employeeVoluntary',
  'formerEmployment',
  'taxDeductibleVoluntary',
];
