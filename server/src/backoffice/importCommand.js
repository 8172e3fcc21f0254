import { Presets, SingleBar } from 'cli-progress';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';

import { resolveOperatorPath } from './commandFiles.js';
import { createAction } from './createAction.js';
import { IMPORTERS } from './importers.js';
import { IMPORT_LIMITS, MEGABYTE } from './limits.js';
import { runImport } from './runImport.js';

function collectAssignment(text, assignments) {
  const match = /^([^=]+)=(.*)$/s.exec(text);
  if (!match) throw new InvalidArgumentError('Expected a column name, "=" and a value.');
  return { ...assignments, [match[1].trim()]: match[2] };
}

function parseEncoding(label) {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Expected an encoding such as utf-8, big5, utf-16le or windows-1252.');
  }
}

function describeImporter({ type, columns, keyColumns }) {
  const entries = Object.entries(columns);
  const names = entries.map(
    ([name, { isOptional }]) => `${name}${keyColumns.includes(name) ? '*' : ''}${isOptional ? '?' : ''}`,
  );
  const valueLines = entries
    .filter(([, { values }]) => values)
    .map(([name, { values }]) => `      ${name}: ${values.join(' | ')}`);
  return [`  ${type}`, `    ${names.join(', ')}`, ...valueLines].join('\n');
}

function describeFiles() {
  return `
Types and their columns (* key, ? optional), in the order to import them:
${IMPORTERS.map(describeImporter).join('\n')}

Limits: ${IMPORT_LIMITS.csvBytes / MEGABYTE} MB for CSV, ${IMPORT_LIMITS.workbookBytes / MEGABYTE} MB for XLSX.

Example:
  npm run backoffice -- import prices export.csv --set fund_id=CAF --column "date=VALUATION DATE" --column nav=PRICE`;
}

function formatSummary(summary, { type, isDryRun, isDelete }) {
  const changes = isDelete
    ? `${summary.deletedCount} deleted, ${summary.unchangedCount} not found`
    : `${summary.insertedCount} inserted, ${summary.correctedCount} corrected, ${summary.unchangedCount} unchanged`;
  const skippedText = summary.skippedCount ? `, ${summary.skippedCount} skipped (${summary.skipReason})` : '';
  const rowsText = `${summary.rowCount} ${summary.rowCount === 1 ? 'row' : 'rows'}`;
  return `${type}: ${rowsText} read, ${changes}${skippedText}.${isDryRun ? ' Dry run: nothing was written.' : ''}`;
}

async function importFile(context, type, file, flags) {
  const options = {
    type,
    filePath: resolveOperatorPath(file),
    isDryRun: flags.dryRun,
    isDelete: flags.delete,
    dateOrder: flags.dateOrder,
    encoding: flags.encoding,
    sheetName: flags.sheet,
    columnHeaders: flags.column,
    constants: flags.set,
  };
  // The bar writes to stderr, and only where that is a terminal.
  const progressBar = new SingleBar(
    { format: '{bar} {percentage}% | {duration_formatted} | {phase}', clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  const onProgress = (fraction) =>
    progressBar.update(fraction, { phase: fraction < 1 ? 'reading' : 'checking and applying' });
  progressBar.start(1, 0, { phase: 'waiting for other imports' });
  const warnings = [];
  const onWarning = (warning) => warnings.push(warning);
  const summary = await runImport(context, { ...options, onProgress, onWarning }).finally(() => {
    progressBar.stop();
    for (const warning of warnings) console.warn(`warning: ${warning}`);
  });
  console.log(formatSummary(summary, options));
}

export function createImportCommand() {
  return new Command('import')
    .description('import a CSV or XLSX file: all of its rows or none')
    .addArgument(new Argument('<type>', 'what the file holds').choices(IMPORTERS.map(({ type }) => type)))
    .argument('<file>', 'path of the file')
    .option('--dry-run', 'check the file and report the changes without writing')
    .option('--delete', 'delete the stored rows whose keys the file lists')
    .addOption(
      new Option('--date-order <order>', 'order of day and month in dates such as 03/04/2025').choices([
        'dmy',
        'mdy',
      ]),
    )
    .option('--encoding <name>', 'text encoding of a CSV file, such as big5 (default: utf-8)', parseEncoding)
    .option('--sheet <name>', 'sheet to read, where several have the columns')
    .option('--column <column=header>', 'read a column from another header (repeatable)', collectAssignment)
    .option('--set <column=value>', 'give every row the same value (repeatable)', collectAssignment)
    .addHelpText('after', describeFiles)
    .action(createAction(importFile));
}
