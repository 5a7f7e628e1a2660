import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { ApiError, createFieldError, createValidationError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Sheet } from '@midmak/domain/rules/imports/sheet';
import type { FileStream } from '../services';
import { formatJsonLine, parseJsonLines } from './jsonLines';
import type { ReadMessage, RowBatches, SheetLayout, WorkerCommand } from './protocol';
import { spoolFile } from './spoolFile';

const WORKER_HEAP_MEGABYTES = 160;
const WORKER_TIMEOUT_MS = 60_000;

/** `worker.js` beside the bundle, or `worker.ts` beside this source file. */
const WORKER_PATH = fileURLToPath(new URL(`worker${extname(import.meta.url)}`, import.meta.url));
const LOADER_ARGUMENTS = WORKER_PATH.endsWith('.ts') ? ['--import', 'tsx'] : [];

const limitWorkers = pLimit(1);

/** In a child process, a workbook blocks no request, cannot exhaust the server's heap, and leaves nothing behind. */
async function runWorker<Output>(
  command: WorkerCommand,
  input: Iterable<Buffer> | AsyncIterable<string>,
  readOutput: (stdout: Readable) => Promise<Output>,
): Promise<Output> {
  const heapArgument = `--max-old-space-size=${WORKER_HEAP_MEGABYTES}`;
  const worker = spawn(process.execPath, [heapArgument, ...LOADER_ARGUMENTS, WORKER_PATH, command], {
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
  if (worker.killed)
    throw new ApiError('unavailable', { message: `The workbook took longer than ${WORKER_TIMEOUT_MS} ms` });
  // A worker that runs out of heap aborts.
  if (worker.signalCode && command === 'read')
    throw createFieldError('file', 'sheet_too_large', LIMITS.importUnpackedBytes);
  if (worker.exitCode !== 0)
    throw new Error(`The workbook worker exited with ${worker.exitCode ?? worker.signalCode}: ${stderr}`);
  if (inputResult.status === 'rejected') throw inputResult.reason;
  return output;
}

async function readMessages(stdout: Readable): Promise<ReadMessage[]> {
  const messages: ReadMessage[] = [];
  for await (const message of parseJsonLines(stdout)) messages.push(message as ReadMessage);
  return messages;
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  const messages = await limitWorkers(() => runWorker('read', [content], readMessages));
  const sheets: Sheet[] = [];
  for (const message of messages) {
    if ('refusal' in message) throw createValidationError(message.refusal);
    if ('sheetName' in message) sheets.push({ name: message.sheetName, rows: [] });
    else sheets.at(-1)?.rows.push(message.row);
  }
  return sheets;
}

export function writeWorkbook(layout: SheetLayout, batches: RowBatches): Promise<FileStream> {
  async function* generateLines(): AsyncGenerator<string> {
    yield formatJsonLine(layout);
    for await (const rows of batches) yield formatJsonLine(rows);
  }
  return spoolFile((file) =>
    limitWorkers(() => runWorker('write', generateLines(), (stdout) => writeFile(file, stdout))),
  );
}
