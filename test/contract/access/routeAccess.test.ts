import { randomUUID } from 'node:crypto';
import readWorkbook from 'read-excel-file/node';
import { routes } from '@midmak/domain/contract/routes';
import { deliverSale, listIds, requestWithdrawal } from '../../support/actions';
import { setUpServer } from '../../support/backends';
import { runSql } from '../../support/database';
import { createProduct, createUser } from '../../support/factories';
import { buildInputTemplates, fillTemplate, listPlaceholderKinds } from './inputTemplates';
import {
  createFilledStoreFixture,
  createStoreFixture,
  FIXTURE_TIME,
  ROUTE_PREPARATIONS,
} from './storeFixture';

const PUBLIC_PATH = /^\/(auth\/|files\/|health$|openapi\.json$)/;
const FIRST_STORE_LABEL = 'first-store';

const guardedNames = Object.keys(routes).filter((name) => !PUBLIC_PATH.test(routes[name].path));
const platformNames = guardedNames.filter((name) => routes[name].path.startsWith('/platform'));
const sellerNames = guardedNames.filter((name) => !platformNames.includes(name));
const readNames = sellerNames.filter((name) => routes[name].method === 'GET');

const server = setUpServer();
const readsBeforeFirstStore = {};
let firstStore;
let firstStoreRows;
let readingStore;
let userWithoutStore;

async function readBody(response) {
  const isWorkbook = response.headers.get('content-type')?.includes('spreadsheetml');
  return isWorkbook
    ? JSON.stringify(await readWorkbook(Buffer.from(await response.arrayBuffer())))
    : response.text();
}

/** One call for each input template of the route, to be sent as the seller of `fixture`. */
async function prepareCalls(name, fixture) {
  const { client = fixture.seller, fields, file } = (await ROUTE_PREPARATIONS[name]?.(fixture)) ?? {};
  async function prepareCall(schemaTemplate) {
    const template = { ...schemaTemplate, ...fields };
    const kinds = listPlaceholderKinds(template);
    const ownIds = listIds(await Promise.all(kinds.map(fixture.getRecord)));
    async function sendWithIds(ids) {
      const response = await client.sendRequest(name, fillTemplate(template, ids), { file });
      return { status: response.status, body: await readBody(response) };
    }
    return { kinds, ownIds, sendWithIds };
  }
  return Promise.all(buildInputTemplates(routes[name]).map(prepareCall));
}

/** Reads once with the store's own ids and once with none, which leaves a list unfiltered. */
async function readOwnData(name) {
  const [{ ownIds, sendWithIds }] = await prepareCalls(name, readingStore);
  return [await sendWithIds(ownIds), await readBody(await readingStore.seller.sendRequest(name))];
}

async function readFirstStoreRows() {
  const { databaseUrl } = server.settings;
  const tables = await runSql(
    databaseUrl,
    "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'store_id'",
  );
  const sources = [
    ...tables.map((table) => `${table.table_name} as stored where store_id = $1`),
    'stores as stored where id = $1',
    'users as stored where id = $2',
    'sessions as stored where user_id = $2',
  ];
  const text = sources.map((source) => `select to_jsonb(stored) from ${source}`).join(' union all ');
  return runSql(databaseUrl, `${text} order by 1`, [firstStore.seller.store.id, firstStore.seller.user.id]);
}

/** The parts of a reply that do not vary between two equivalent calls. */
function summarizeReply(name, { status, body }) {
  return status >= 400 || routes[name].method === 'GET' ? { status, body } : { status };
}

beforeAll(async () => {
  server.clock.freezeAt(FIXTURE_TIME);
  userWithoutStore = await createUser(server);
  readingStore = await createFilledStoreFixture(server, 'second-store');
  for (const name of readNames) readsBeforeFirstStore[name] = await readOwnData(name);

  firstStore = await createFilledStoreFixture(server, FIRST_STORE_LABEL);
  await deliverSale(firstStore.seller, '500.00', '25.00');
  await requestWithdrawal(firstStore.seller, '200.00');
  firstStoreRows = await readFirstStoreRows();
});
beforeEach(() => server.clock.freezeAt(FIXTURE_TIME));

test.each(guardedNames)('%s gets 401 with no token', async (name) => {
  expect(await server.anonymous.captureError(name)).toMatchObject({ status: 401 });
});

test.each(platformNames)("%s gets 401 with a seller's token", async (name) => {
  expect(await readingStore.seller.captureError(name)).toMatchObject({ status: 401 });
});

test.each(sellerNames)('%s gets 401 with the platform key', async (name) => {
  expect(await server.platform.captureError(name)).toMatchObject({ status: 401 });
});

test.each(sellerNames.filter((name) => routes[name].access === 'store'))(
  '%s gets 403 with no store',
  async (name) => {
    expect(await userWithoutStore.captureError(name)).toMatchObject({ status: 403, code: 'store_required' });
  },
);

test.each(readNames)('%s answers a second store as it did before the first had data', async (name) => {
  expect(await readOwnData(name)).toEqual(readsBeforeFirstStore[name]);
});

test.each(sellerNames)(
  "%s treats the first store's ids as missing, and changes nothing of it",
  async (name) => {
    const secondStore = readNames.includes(name)
      ? readingStore
      : await createStoreFixture(server, 'second-store');

    for (const { kinds, ownIds, sendWithIds } of await prepareCalls(name, secondStore)) {
      for (const [index, kind] of kinds.entries()) {
        const foreignReply = await sendWithIds(ownIds.with(index, (await firstStore.getRecord(kind)).id));
        const missingReply = await sendWithIds(ownIds.with(index, randomUUID()));
        expect(summarizeReply(name, foreignReply)).toEqual(summarizeReply(name, missingReply));
        expect(foreignReply.body).not.toContain(FIRST_STORE_LABEL);
      }
      // A refusal here means that the calls above proved nothing: add the route to ROUTE_PREPARATIONS.
      expect(await sendWithIds(ownIds)).toEqual({
        status: routes[name].status ?? 200,
        body: expect.not.stringContaining(FIRST_STORE_LABEL),
      });
    }
    expect(await readFirstStoreRows()).toEqual(firstStoreRows);
  },
);

test("a new product cannot take the id of the first store's product", async () => {
  const { id } = await firstStore.getRecord('product');

  await expect(createProduct(readingStore.seller, { id })).rejects.toMatchObject({ code: 'id_taken' });
  expect(await readFirstStoreRows()).toEqual(firstStoreRows);
});
