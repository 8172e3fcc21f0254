import { formatCsv } from '@banyan/domain/csv';
import { BUSINESS_TIME_ZONE } from '@banyan/domain/dates';
import { DateTime } from 'luxon';

const HEADER = [
  'ref',
  'status',
  'member_id',
  'account_no',
  'type',
  'submitted_at',
  'dealing_date',
  'fund_id',
  'percent',
];

/** Formats `switches` as CSV with one row per target. */
export function formatSwitchCsv(switches) {
  const rows = switches.flatMap(
    ({ ref, status, memberId, accountNo, type, submittedAt, dealingDate, targets }) => {
      const submittedTime = DateTime.fromJSDate(submittedAt, { zone: BUSINESS_TIME_ZONE }).toISO();
      const switchCells = [ref, status, memberId, accountNo, type, submittedTime, dealingDate];
      return targets.map(({ fundId, percent }) => [...switchCells, fundId, percent]);
    },
  );
  return formatCsv(HEADER, rows);
}
