import { createBatchLoader } from '@midmak/server/db/batchLoader';

test('concurrent lookups share one load, and each gets the value of its key', async () => {
  const batches = [];
  const findValue = createBatchLoader(async (keys) => {
    batches.push(keys);
    return new Map(Object.entries({ first: 1, second: 2 }));
  });

  const values = await Promise.all(['second', 'first', 'unknown', 'first'].map(findValue));

  expect(values).toEqual([2, 1, undefined, 1]);
  expect(batches).toEqual([['second', 'first', 'unknown']]);
});

test('a lookup is not answered by a load that had already started', async () => {
  let loadCount = 0;
  let laterLookup;
  const findValue = createBatchLoader(async () => {
    loadCount += 1;
    laterLookup ??= findValue('key');
    return new Map([['key', loadCount]]);
  });

  expect([await findValue('key'), await laterLookup]).toEqual([1, 2]);
});
