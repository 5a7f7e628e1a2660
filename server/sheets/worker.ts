import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { formatJsonLine, parseJsonLines } from './jsonLines';
import type { RowBatches, SheetLayout, WorkerCommand } from './protocol';

/** Each command loads only its own libraries. */
const COMMANDS: Record<WorkerCommand, () => Promise<void>> = {
  async read() {
    const { readXlsx } = await import('./xlsx/readXlsx');
    await readXlsx(await buffer(process.stdin), (message) => process.stdout.write(formatJsonLine(message)));
  },

  async write() {
    const { writeXlsx } = await import('./xlsx/writeXlsx');
    const messages = parseJsonLines(process.stdin);
    const layout = (await messages.next()).value as SheetLayout;
    await pipeline(writeXlsx(layout, messages as RowBatches), process.stdout);
  },
};

await COMMANDS[process.argv[2] as WorkerCommand]();
