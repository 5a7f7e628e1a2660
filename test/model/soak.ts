import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runModel } from './runModel';

const MAX_PRINTED_VIOLATIONS = 30;

const { values } = parseArgs({
  options: {
    operations: { type: 'string', default: '100000' },
    kills: { type: 'string', default: '20' },
    cuts: { type: 'string', default: '5' },
    seed: { type: 'string', default: String(randomInt(1_000_000)) },
  },
});

function readCount(name) {
  if (!/^\d+$/.test(values[name])) throw new Error(`--${name} must be a whole number, not ${values[name]}`);
  return Number(values[name]);
}

// An interrupted run still drops its database.
const interruption = new AbortController();
process.on('SIGINT', () => interruption.abort());

console.log(`Running ${values.operations} operations with seed ${values.seed}`);
const { violations, counts } = await runModel({
  seed: values.seed,
  operationCount: readCount('operations'),
  killCount: readCount('kills'),
  cutCount: readCount('cuts'),
  signal: interruption.signal,
});

console.table(counts);
for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) console.log(violation);
console.log(`${violations.length} violations in ${Math.round(process.uptime())} s`);
process.exitCode = violations.length > 0 ? 1 : 0;
