import { createAdjustableClock } from '@midmak/dev/server/adjustableClock';
import { runServer } from '@midmak/server/runServer';

// The production server, with a clock that the parent process sets.
const clock = createAdjustableClock();
process.on('message', ({ offsetSeconds, frozenAt }) => {
  clock.reset();
  if (frozenAt) clock.freezeAt(frozenAt);
  else clock.advanceBy({ seconds: offsetSeconds });
  process.send('acknowledged');
});
process.on('disconnect', () => process.exit(1));

await runServer({ getNow: clock.getNow });
process.exit(0);
