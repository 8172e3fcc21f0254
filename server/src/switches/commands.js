import { PENDING_STATUSES } from '@banyan/domain/switchRules';
import { Command, InvalidArgumentError } from 'commander';

import { listPendingSwitches } from './queries.js';
import { formatSwitchCsv } from './switchCsv.js';
import { completeSwitches, processSwitches, rejectSwitches } from './transitions.js';
import { createOutputOption, writeOutput } from '../backoffice/commandFiles.js';
import { createAction } from '../backoffice/createAction.js';

const MAX_REASON_LENGTH = 500;

function parseStatus(text) {
  const status = PENDING_STATUSES.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
  if (!status) throw new InvalidArgumentError(`Expected ${PENDING_STATUSES.join(' or ')}.`);
  return status;
}

function parseReason(text) {
  const reason = text.trim();
  if (reason && reason.length <= MAX_REASON_LENGTH) return reason;
  throw new InvalidArgumentError(`Expected 1 to ${MAX_REASON_LENGTH} characters.`);
}

async function exportSwitches({ pool }, { status, output }) {
  await writeOutput(formatSwitchCsv(await listPendingSwitches(pool, status)), output);
}

/** Returns the action that runs a function of transitions.js and reports each switch. */
function createTransitionAction(runTransition, status) {
  return createAction(async (context, typedRefs, options) => {
    const refs = typedRefs.map((ref) => ref.trim().toUpperCase());
    const { changedRefs, unchangedRefs, problems } = await runTransition(context, refs, options);
    for (const ref of changedRefs) console.log(`${ref} is now ${status}`);
    for (const { ref, message } of problems) console.error(`error: ${ref} ${message}`);
    console.log(
      `switches: ${changedRefs.length} moved to ${status}, ${unchangedRefs.length} already done, ${problems.length} left unchanged.`,
    );
    if (problems.length > 0) process.exitCode = 1;
  });
}

export function createSwitchesCommand() {
  const command = new Command('switches').description("export members' fund switches and set their status");
  command
    .command('list')
    .description('export the pending switches as CSV, with one row per target fund')
    .option('--status <status>', `only those that are ${PENDING_STATUSES.join(' or ')}`, parseStatus)
    .addOption(createOutputOption())
    .action(createAction(exportSwitches));
  command
    .command('process')
    .description('move Submitted switches whose dealing date has come to Processing; run it after the cutoff')
    .argument('[refs...]', 'references of the switches (default: all that are due)')
    .action(createTransitionAction(processSwitches, 'Processing'));
  command
    .command('complete')
    .description(
      'move Processing switches to Completed and set their directions; import their transactions first',
    )
    .argument('[refs...]', 'references of the switches (default: all that are Processing and due)')
    .action(createTransitionAction(completeSwitches, 'Completed'));
  command
    .command('reject')
    .description('reject pending switches')
    .argument('<refs...>', 'references of the switches')
    .requiredOption('--reason <text>', 'the reason that the member sees', parseReason)
    .option('--reason-zh <text>', 'the reason in Traditional Chinese (default: --reason)', parseReason)
    .action(createTransitionAction(rejectSwitches, 'Rejected'));
  return command;
}
