import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

const readYaml = (filePath) => parse(readFileSync(filePath, 'utf8'));

/** Returns openapi.yaml with a reference to every path that the files of openapi/ define. */
export function loadApiSpec() {
  const apiSpec = readYaml(path.join(SERVER_DIRECTORY, 'openapi.yaml'));
  for (const fileName of readdirSync(path.join(SERVER_DIRECTORY, 'openapi'))) {
    const filePath = path.join(SERVER_DIRECTORY, 'openapi', fileName);
    for (const route of Object.keys(readYaml(filePath).paths ?? {})) {
      apiSpec.paths[route] = { $ref: `${filePath}#/paths/${route.replaceAll('/', '~1')}` };
    }
  }
  return apiSpec;
}
