/** A client's copy of the products, kept by the change feed alone. */
export function createProductMirror(seller, limit) {
  const productsById = new Map();
  let cursor;

  /** Resolves with whether more changes follow. */
  async function readPage() {
    const page = await seller.callRoute('listChanges', { cursor, limit });
    for (const product of page.products) {
      if (product.deletedAt) productsById.delete(product.id);
      else productsById.set(product.id, product);
    }
    cursor = page.cursor;
    return page.hasMore;
  }

  /** Resolves with the products, newest first. */
  async function readToEnd() {
    let hasMore = true;
    while (hasMore) hasMore = await readPage();
    return [...productsById.values()].sort((first, second) => second.sequence - first.sequence);
  }

  return { readPage, readToEnd };
}
