import type { WorkerCommand } from './protocol';

/** Each command loads only its own library. */
const COMMANDS: Record<WorkerCommand, () => Promise<void>> = {
  read: async () => (await import('./commands/read')).runReadCommand(),
  write: async () => (await import('./commands/write')).runWriteCommand(),
};

await COMMANDS[process.argv[2] as WorkerCommand]();
