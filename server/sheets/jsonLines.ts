import type { Readable } from 'node:stream';

export function formatJsonLine(value: unknown): string {
  return `${JSON.stringify(value)}\n`;
}

/** Unlike `node:readline`, this ends a line at `\n` alone, and drops the partial line of a killed writer. */
export async function* parseJsonLines(stream: Readable): AsyncGenerator<unknown> {
  let partialLine = '';
  for await (const chunk of stream.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    for (const line of lines) yield JSON.parse(line);
  }
}
