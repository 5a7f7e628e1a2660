import { openChangeFeed } from '@midmak/mobile/services/offline/changeFeed';
import { updateProduct } from '../support/actions';
import { countStock } from './support/edits';
import { openStore, setUpOfflineServer } from './support/fixture';

const server = setUpOfflineServer();

/** The tables that a feed reports as changed when it reads the changes of `makeChange`. */
async function listChangedTables({ phone, seller }, makeChange) {
  const changedTables = [];
  const feed = await openChangeFeed({
    ...phone.session,
    userId: seller.user.id,
    onTableChanged: (table) => changedTables.push(table),
  });
  await makeChange();
  await feed.pullPage();
  return changedTables;
}

test('an edit made elsewhere changes the products', async () => {
  const store = await openStore(server);
  const changePrice = () => updateProduct(store.seller, store.product, { price: '18.00' });

  expect(await listChangedTables(store, changePrice)).toEqual(['products']);
});

test("the phone's own confirmed edit does not change the products again", async () => {
  const store = await openStore(server);
  const changeQuantity = async () => expect(await countStock(store.phone, store.product, 120)).toBe('synced');

  expect(await listChangedTables(store, changeQuantity)).not.toContain('products');
});
