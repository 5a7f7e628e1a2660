import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import type { Page } from '@midmak/domain/contract/route';
import type { LocalProduct } from './edits';
import { invalidateMirror, MIRROR_KEY, type MirrorResult } from './queryCache';

type ProductPages = InfiniteData<Page<LocalProduct>>;

const PRODUCT_LISTS = { queryKey: [MIRROR_KEY, 'products', 'list'] };
/** Saving, sending and confirming an edit follow each other within this time, and cause one read. */
const REREAD_DELAY_MS = 120;

export function findListedProduct(queryClient: QueryClient, id: string): LocalProduct | undefined {
  const pages = queryClient
    .getQueriesData<ProductPages>(PRODUCT_LISTS)
    .flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap((page) => page.items).find((product) => product.id === id);
}

/** Returns a listener that shows edited products at once, and then has all product queries read again. */
export function createProductChangeListener(
  queryClient: QueryClient,
): (products: readonly LocalProduct[]) => void {
  const scheduleReread = debounce(() => invalidateMirror(queryClient, 'products'), REREAD_DELAY_MS, {
    maxWait: 4 * REREAD_DELAY_MS,
  });

  return (products) => {
    const productsById = new Map(products.map((product) => [product.id, product]));
    const updatePage = (page: Page<LocalProduct>): Page<LocalProduct> => ({
      ...page,
      items: page.items.map((item) => productsById.get(item.id) ?? item),
    });
    queryClient.setQueriesData<ProductPages>(
      PRODUCT_LISTS,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
    for (const value of products) {
      queryClient.setQueryData<MirrorResult<LocalProduct>>(
        [MIRROR_KEY, 'products', 'byId', value.id],
        (data) => data && { ...data, value },
      );
    }
    scheduleReread();
  };
}
