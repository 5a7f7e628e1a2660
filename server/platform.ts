import { describeFailure } from './cli/output';
import { createProgram } from './cli/program';

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(describeFailure(error as Error));
  process.exitCode = 1;
}
