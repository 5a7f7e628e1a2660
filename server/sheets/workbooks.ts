import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, extname } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { createFieldError, createValidationError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Sheet } from '@midmak/domain/rules/imports/sheet';
import { formatJsonLines, parseJsonLines } from './jsonLines';
import type { ReadMessage, RowBatches, SheetLayout, WorkerCommand } from './protocol';

const WORKER_HEAP_MEGABYTES = 256;
const WORKER_TIMEOUT_MS = 60_000;

/** `worker.js` beside the bundle, or `worker.ts` beside this source file. */
const WORKER_PATH = fileURLToPath(new URL(`worker${extname(import.meta.url)}`, import.meta.url));
const NODE_ARGUMENTS = [
  `--max-old-space-size=${WORKER_HEAP_MEGABYTES}`,
  ...(WORKER_PATH.endsWith('.ts') ? ['--import', 'tsx'] : []),
];

const limitWorkers = pLimit(1);

class WorkerError extends Error {
  /** The worker ran out of memory or time. */
  readonly isExhausted: boolean;

  constructor(exitCode: number | null, signal: string | null, stderr: string) {
    super(`The workbook worker ended with ${signal ?? `exit code ${exitCode}`}: ${stderr}`);
    this.isExhausted = signal !== null;
  }
}

/**
 * The workbook libraries are synchronous and hold a whole workbook in memory. In a child process they
 * block no request, cannot exhaust the server's heap, and leave nothing behind.
 */
async function runWorker<Output>(
  command: WorkerCommand,
  input: Iterable<Buffer> | AsyncIterable<string>,
  readOutput: (stdout: Readable) => Promise<Output>,
): Promise<Output> {
  const worker = spawn(process.execPath, [...NODE_ARGUMENTS, WORKER_PATH, command], {
    cwd: dirname(WORKER_PATH),
    env: {},
    timeout: WORKER_TIMEOUT_MS,
  });
  const [output, stderr, [inputResult]] = await Promise.all([
    readOutput(worker.stdout),
    text(worker.stderr),
    Promise.allSettled([pipeline(input, worker.stdin)]),
    once(worker, 'close'),
  ]);
  if (worker.exitCode !== 0) throw new WorkerError(worker.exitCode, worker.signalCode, stderr);
  if (inputResult.status === 'rejected') throw inputResult.reason;
  return output;
}

async function readMessages(stdout: Readable): Promise<ReadMessage[]> {
  const messages: ReadMessage[] = [];
  for await (const message of parseJsonLines(stdout)) messages.push(message as ReadMessage);
  return messages;
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const messages = await limitWorkers(() => runWorker('read', [content], readMessages)).catch(
    (error: unknown) => {
      const isExhausted = error instanceof WorkerError && error.isExhausted;
      throw isExhausted ? createFieldError('file', 'sheet_too_large', LIMITS.importUnpackedBytes) : error;
    },
  );

  const sheets: Sheet[] = [];
  for (const message of messages) {
    if ('refusal' in message) throw createValidationError(message.refusal);
    if ('sheetName' in message) sheets.push({ name: message.sheetName, rows: [] });
    else sheets.at(-1)?.rows.push(message.row);
  }
  return sheets;
}

export function writeWorkbook(layout: SheetLayout, batches: RowBatches): Promise<Buffer> {
  async function* generateLines(): AsyncGenerator<string> {
    yield* formatJsonLines([layout]);
    yield* formatJsonLines(batches);
  }
  return limitWorkers(() => runWorker('write', generateLines(), buffer));
}
