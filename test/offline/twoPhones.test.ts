import fc from 'fast-check';
import { findServerProduct } from '@midmak/mobile/services/offline/mirrorReads';
import { runSql } from '../support/database';
import { openStore, setUpOfflineServer } from './support/fixture';
import { captureRetryDelays, startPhone, stopPhones } from './support/phone';
import { containsEdit, STEPS } from './support/twoPhoneSteps';

const SEED = Number(process.env.PROPERTY_SEED ?? 4);
const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 4);
const TIMEOUT_PER_RUN_MS = 30_000;

const STEP_WEIGHTS = {
  count: 6,
  adjust: 6,
  describe: 5,
  create: 2,
  delete: 1,
  ship: 3,
  resolve: 6,
  discard: 1,
  retry: 3,
  restart: 4,
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.entries(STEP_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  phoneIndex: fc.nat(1),
  choice: fc.nat(11),
  amount: fc.integer({ min: 1, max: 80 }),
  isOffline: fc.boolean(),
  /** One for each of the step's first requests. */
  faults: fc.array(fc.constantFrom(null, 'drop_request', 'drop_response'), { maxLength: 4 }),
});

const server = setUpOfflineServer();

const queryDatabase = (text) => runSql(server.settings.databaseUrl, text);

// The server keeps a history of quantities only, so the test's database also records descriptions.
beforeAll(() =>
  queryDatabase(`
    create table description_history (product_id uuid, description text);
    create function record_description() returns trigger language plpgsql as $$ begin
      if new.description is distinct from old.description then
        insert into description_history values (new.id, new.description);
      end if;
      return null;
    end $$;
    create trigger record_description after insert or update on products
      for each row execute function record_description();

    create view applied_edits (product_id, kind, value) as
      select id, 'creation', null from products where cardinality(photo_ids) = 1 or deleted_at is not null
      union all select id, 'deletion', null from products where deleted_at is not null
      union all select product_id, 'description', description from description_history
      union all select product_id, 'adjustment', note from stock_movements
      union all select product_id, 'count', quantity_after::text from stock_movements
        where reason in ('counted', 'created')`),
);

function countApplications(appliedEdits, { productId, kind, value }) {
  const text = value?.toString() ?? null;
  return appliedEdits.filter((row) => row.product_id === productId && row.kind === kind && row.value === text)
    .length;
}

/** Only behind a rejection may her own later value for the same field take the place of an edit. */
function isOverwritten(record, editLog) {
  const { phone, productId, kind, value } = record;
  const isSameField = (later) =>
    later.phone === phone && later.productId === productId && later.kind === kind && later.value !== value;
  const isRejection = ({ status, text }) => status >= 400 && text.includes(productId);
  return (
    ['count', 'description'].includes(kind) &&
    editLog.slice(editLog.indexOf(record) + 1).some(isSameField) &&
    phone.proxy.requests.some(isRejection)
  );
}

function assertAccountedFor(record, editLog, appliedEdits) {
  const { phone, ...edit } = record;
  const isParked = phone.listEntries().some((entry) => containsEdit(entry, record));
  const isUnapplied = isParked || record.isReturnedToForm || record.isDiscarded;
  // The other phone may have deleted the same product.
  const isUncertain =
    record.wasSent || (isUnapplied ? record.kind === 'deletion' : isOverwritten(record, editLog));
  const allowedCounts = isUncertain ? [0, 1] : [isUnapplied ? 0 : 1];
  expect(allowedCounts.map((count) => ({ edit, count }))).toContainEqual({
    edit,
    count: countApplications(appliedEdits, record),
  });
}

/** Sold stock comes back when a count replaces a quantity that she never saw. */
async function assertCountsReplacedSeenQuantities(seller, editLog) {
  const counts = (await seller.listAll('listStockMovements')).filter(({ reason }) => reason === 'counted');
  for (const { productId, quantityBefore, quantityAfter } of counts) {
    const records = editLog.filter((record) => record.productId === productId);
    const lastIndex = records.findLastIndex((record) => record.value === quantityAfter);
    const ownRecords = records
      .slice(0, lastIndex + 1)
      .filter(({ phone }) => phone === records[lastIndex].phone);
    expect(ownRecords.map((record) => record.seenQuantity)).toContain(quantityBefore);
  }
}

async function assertSettled(phone, serverProducts) {
  const entries = phone.listEntries();
  const parkedIds = entries.filter((entry) => entry.error).map((entry) => entry.product.id);
  const isUnparked = ({ id }) => !parkedIds.includes(id);
  const mirrored = await Promise.all(
    serverProducts.map(({ id }) => findServerProduct(phone.session.database, id)),
  );

  expect(entries.filter((entry) => isUnparked(entry.product))).toEqual([]);
  expect(mirrored).toEqual(serverProducts);
  expect((await phone.listProducts()).filter(isUnparked)).toEqual(serverProducts.filter(isUnparked));
}

async function runSteps(steps) {
  const { seller, warehouse, phone: firstPhone } = await openStore(server, 2);
  const phones = [firstPhone, await startPhone(seller)];
  const editLog = [];

  for (const { name, phoneIndex, isOffline, faults, ...values } of steps) {
    const phone = phones[phoneIndex];
    const remainingFaults = [...faults];
    if (isOffline) await phone.disconnect();
    else phone.proxy.chooseFault = ({ route }) => route !== 'getHealth' && remainingFaults.shift();
    await STEPS[name]({ ...values, phone, seller, warehouse, editLog });
    await phone.session.sync.runSync();
  }
  for (const phone of [...phones, ...phones]) await phone.reconnect();

  const appliedEdits = await queryDatabase('table applied_edits');
  for (const record of editLog) assertAccountedFor(record, editLog, appliedEdits);
  await assertCountsReplacedSeenQuantities(seller, editLog);
  for (const phone of phones) await assertSettled(phone, await seller.listAll('listProducts'));
}

test(
  'every edit of two phones is applied once, parked or discarded, and both mirrors equal the server',
  async () => {
    // Without retry timers, a seed always gives the same run.
    captureRetryDelays();
    const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }));
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps).afterEach(stopPhones), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
