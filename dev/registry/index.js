import { dealPendingSwitches } from './dealPendingSwitches.js';
import { createDevContext } from '../server/devContext.js';

const context = createDevContext();
try {
  const { changedRefs, problems } = await dealPendingSwitches(context);
  for (const ref of changedRefs) console.log(`${ref} is now Completed`);
  for (const { ref, message } of problems) console.error(`error: ${ref} ${message}`);
  if (problems.length > 0) process.exitCode = 1;
  else if (changedRefs.length === 0) console.log('No switch is pending. Submit one in the app first.');
} catch (error) {
  console.error(
    `error: ${error.message || error.code}\nThe registry needs the database that npm run dev creates.`,
  );
  process.exitCode = 1;
} finally {
  await context.pool.end();
}
