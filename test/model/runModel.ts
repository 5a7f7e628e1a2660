import { createDeployment } from '../support/deployment/deployment';
import { createSeller, createStockedProduct, createWarehouse, VALID_IBAN } from '../support/factories';
import { auditStores } from './audit';
import { startCluster } from './cluster';
import { WEIGHTED_OPERATIONS } from './operations/mix';
import { createRandom } from './random';
import { formatCents, Totals } from './totals';

const SELLER_COUNT = 4;
const PRODUCTS_PER_SELLER = 3;
const CLIENT_COUNT = 12;
const INITIAL_PRICE_CENTS = 1500;
const INITIAL_QUANTITY = 100;
const OPERATIONS_PER_CLOCK_JUMP = 150;

async function setUpSeller(instance, expected) {
  const client = await createSeller(instance);
  const warehouses = [await createWarehouse(client), await createWarehouse(client)];
  const stockLines = warehouses.map(({ id }) => ({ warehouseId: id, quantity: INITIAL_QUANTITY }));
  const productIds = [];
  while (productIds.length < PRODUCTS_PER_SELLER) {
    const price = formatCents(INITIAL_PRICE_CENTS);
    const product = await createStockedProduct(client, { warehouse: warehouses[0], stockLines, price });
    productIds.push(product.id);
    expected.add(`price ${product.id}`, INITIAL_PRICE_CENTS);
    for (const line of product.stockLines) expected.add(`quantity ${line.id}`, INITIAL_QUANTITY);
  }
  await client.callRoute('saveBankAccount', { holder: 'مؤسسة البناء', iban: VALID_IBAN });
  const ticket = await client.callRoute('createTicket', {
    subject: 'سؤال',
    category: 'other',
    body: client.store.id,
  });
  expected.add(`message ${client.store.id}`);

  return {
    store: client.store,
    tokens: client.getTokens(),
    warehouseIds: warehouses.map(({ id }) => id),
    productIds,
    ticketId: ticket.id,
    lastPriceCents: INITIAL_PRICE_CENTS,
    orders: [],
    withdrawals: [],
  };
}

/** Spreads each kind of fault evenly over the operations. */
function scheduleFaults({ cluster }, deployment, { seed, operationCount, killCount, cutCount }) {
  const random = createRandom(`${seed}:faults`);
  const faultKinds = [
    ['instance kills', killCount, () => cluster.killAndReplace(random.pickInteger(0, 1))],
    ['connection cuts', cutCount, deployment.terminateConnections],
    [
      'clock jumps',
      Math.floor(operationCount / OPERATIONS_PER_CLOCK_JUMP),
      () => cluster.shiftClock(random.pickInteger(-86_400, 5 * 86_400)),
    ],
  ];
  return faultKinds.flatMap(([name, count, inject]) =>
    Array.from({ length: count }, (_, index) => ({
      name,
      inject,
      operationIndex: Math.floor(((index + 1) * operationCount) / (count + 1)),
    })),
  );
}

async function runOperations(run, faults, { seed, operationCount, signal }) {
  let nextIndex = 0;
  let lastFault = Promise.resolve();

  async function runClient() {
    while (nextIndex < operationCount) {
      signal?.throwIfAborted();
      const index = nextIndex++;
      // Faults run one at a time, while the other clients keep sending.
      for (const fault of faults.filter(({ operationIndex }) => operationIndex === index)) {
        lastFault = lastFault.then(fault.inject);
        await lastFault;
        run.counts.add(fault.name);
      }
      const random = createRandom(`${seed}:${index}`);
      await random.pickItem(WEIGHTED_OPERATIONS)(run, random.pickItem(run.sellers), random);
      run.counts.add('operations');
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
}

/**
 * Runs random operations against two server processes under faults, then audits the result. The seed
 * fixes the operations and the faults; how concurrent requests interleave differs from run to run.
 */
export async function runModel(options) {
  const deployment = await createDeployment();
  try {
    const cluster = await startCluster(deployment);
    const expected = new Totals();
    const sellers = [];
    while (sellers.length < SELLER_COUNT) sellers.push(await setUpSeller(cluster.instances[0], expected));
    const run = {
      cluster,
      expected,
      sellers,
      platform: { tokens: { accessToken: deployment.environment.PLATFORM_API_KEY } },
      networkRandom: createRandom(`${options.seed}:network`),
      confirmedWrites: [],
      violations: [],
      counts: new Totals(),
    };
    await runOperations(run, scheduleFaults(run, deployment, options), options);
    const violations = [...(await auditStores(run, deployment)), ...run.violations];
    return { violations, counts: Object.fromEntries([...run.counts].sort()) };
  } finally {
    await deployment.stop();
  }
}
