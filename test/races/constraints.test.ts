import { advanceWithdrawal, createFundedSeller, deliverSale, requestWithdrawal } from '../support/actions';
import { setUpServer } from '../support/backends';
import { runSql } from '../support/database';
import { createProduct } from '../support/factories';

const CHECK_VIOLATION = '23514';
const UNIQUE_VIOLATION = '23505';

const server = setUpServer();
const runStatement = (text) => runSql(server.settings.databaseUrl, text);

beforeAll(async () => {
  const seller = await createFundedSeller(server, '300.00');
  await deliverSale(seller, '500.00', '25.00');
  await createProduct(seller);
  await advanceWithdrawal(server, await requestWithdrawal(seller, '100'), ['processing', 'paid']);
  await requestWithdrawal(seller, '100');
});

test.each([
  ['update stock_lines set reserved = quantity + 1', CHECK_VIOLATION],
  ['update stock_lines set reserved = -1', CHECK_VIOLATION],
  ['update stock_lines set quantity = -1', CHECK_VIOLATION],
  ['update products set price = 0', CHECK_VIOLATION],
  ['update products set compare_at_price = price', CHECK_VIOLATION],
  ['update orders set total = total + 1', CHECK_VIOLATION],
  ['update orders set commission = total + 1', CHECK_VIOLATION],
  ['update orders set refunded_amount = total + 1', CHECK_VIOLATION],
  ["update products set sku_key = 'same'", UNIQUE_VIOLATION],
  ["update withdrawals set status = 'processing' where status = 'paid'", UNIQUE_VIOLATION],
])('the database refuses: %s', async (text, code) => {
  await expect(runStatement(text)).rejects.toMatchObject({ code });
});

test.each(['sale', 'commission', 'withdrawal'])(
  'the database refuses a second %s entry for one record',
  async (type) => {
    const columns = 'store_id, type, amount, order_id, withdrawal_id, available_at, created_at';
    const text = `insert into ledger_entries (id, ${columns})
    select gen_random_uuid(), ${columns} from ledger_entries where type = '${type}'`;

    await expect(runStatement(text)).rejects.toMatchObject({ code: UNIQUE_VIOLATION });
  },
);

test.each([
  'update ledger_entries set amount = 0',
  'delete from ledger_entries',
  'update stock_movements set quantity_after = 0',
  'delete from stock_movements',
])('the books are append-only: %s', async (text) => {
  await expect(runStatement(text)).rejects.toThrow('is append-only');
});

test('every foreign key between tables of store data includes store_id', async () => {
  const foreignKeys = await runStatement(`
    select conname as name, source.attnum = any(conkey) as "includesStoreId"
    from pg_constraint
    join pg_attribute as source on source.attrelid = conrelid and source.attname = 'store_id'
    join pg_attribute as target on target.attrelid = confrelid and target.attname = 'store_id'
    where contype = 'f'
  `);

  expect(foreignKeys).not.toEqual([]);
  expect(foreignKeys.filter((foreignKey) => !foreignKey.includesStoreId)).toEqual([]);
});
