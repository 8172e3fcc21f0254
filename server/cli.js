import { createProgram } from './src/backoffice/createProgram.js';

await createProgram().parseAsync();
