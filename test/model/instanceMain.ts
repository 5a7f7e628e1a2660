import { createAdjustableClock } from '@midmak/dev/server/adjustableClock';
import { serve } from '@midmak/server/serve';

// The production server, with a clock that the parent process sets.
const clock = createAdjustableClock();
process.on('message', ({ offsetSeconds, frozenAt }) => {
  clock.reset();
  if (frozenAt) clock.freezeAt(frozenAt);
  else clock.advanceBy({ seconds: offsetSeconds });
  process.send('acknowledged');
});
process.on('disconnect', () => process.exit(1));

await serve({ getNow: clock.getNow });
process.exit(0);
