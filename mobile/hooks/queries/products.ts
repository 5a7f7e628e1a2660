import { useMemo } from 'react';
import { useSession } from '@/context/SessionContext';
import { LONG_TIMEOUT_MS } from '@/services/api/httpClient';
import type { LocalProduct } from '@/services/offline/edits';
import { countProducts, findProducts, listProducts } from '@/services/offline/mirrorReads';
import { findListedProduct } from '@/services/offline/productCache';
import type { ProductFilter } from '@midmak/domain/contract/products';
import { useMirrorList, useMirrorQuery } from './mirrorQueries';
import type { PagedResource, Resource } from './resource';
import { useServerWrite, type Write } from './serverQueries';

export function useProducts(filter: ProductFilter): PagedResource<LocalProduct> {
  return useMirrorList(['products', 'list', filter], (sql, cursor) => listProducts(sql, filter, cursor));
}

export function useProductCount(filter: ProductFilter): Resource<number> {
  return useMirrorQuery(['products', 'count', filter], (sql) => countProducts(sql, filter));
}

export function useProductsById(ids: readonly string[]): Resource<LocalProduct[]> {
  return useMirrorQuery(['products', 'byIds', ids], (sql) => findProducts(sql, ids));
}

export function useProduct(id: string): Resource<LocalProduct | null> {
  const { queryClient } = useSession();
  const listedProduct = useMemo(() => findListedProduct(queryClient, id), [queryClient, id]);
  return useMirrorQuery(
    ['products', 'byId', id],
    async (sql) => (await findProducts(sql, [id]))[0] ?? null,
    listedProduct,
  );
}

/** For the steps of an import or a bulk edit that change products. */
export function useCatalogueWrite<Name extends 'applyImport' | 'applyBulkEdit' | 'undoBulkEdit'>(
  name: Name,
): Write<Name> {
  const write = useServerWrite(name, ['catalogue']);
  return (input) => write(input, { timeoutMs: LONG_TIMEOUT_MS });
}
