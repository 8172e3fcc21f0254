import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Option } from 'commander';

/** npm runs scripts in the project's root, and passes the operator's working directory as INIT_CWD. */
export function resolveOperatorPath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

export function createOutputOption() {
  return new Option('--output <file>', 'write to a file (default: standard output)');
}

/** Writes `text` to the file `outputPath`, or to standard output if that is undefined. */
export async function writeOutput(text, outputPath) {
  if (outputPath) await writeFile(resolveOperatorPath(outputPath), text);
  else process.stdout.write(text);
}
