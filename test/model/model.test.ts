import { runModel } from './runModel';

const TIMEOUT_MS = 180_000;

test(
  'money and stock stay consistent under repeats, lost replies, clock jumps, a kill and connection cuts',
  async () => {
    const { violations, counts } = await runModel({
      seed: 1,
      operationCount: 1200,
      killCount: 1,
      cutCount: 2,
    });

    expect(violations).toEqual([]);
    expect(Object.keys(counts)).toEqual(
      expect.arrayContaining([
        'confirmed refundOrder',
        'confirmed transitionWithdrawal',
        'lost replies',
        'late repeats',
      ]),
    );
  },
  TIMEOUT_MS,
);
