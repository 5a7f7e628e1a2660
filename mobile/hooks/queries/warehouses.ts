import { useMemo } from 'react';
import { useSession } from '@/context/SessionContext';
import { listWarehouses, listWarehouseTotals } from '@/services/offline/mirrorReads';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { useMirrorQuery } from './mirrorQueries';
import type { Resource } from './resource';
import { useServerWrite, type Write } from './serverQueries';

/** The totals in these records are as old as each warehouse's last edit. */
export function useWarehouses(): Resource<Warehouse[]> {
  return useMirrorQuery(['warehouses'], listWarehouses);
}

export function useWarehousesWithTotals(): Resource<Warehouse[]> {
  const warehouses = useWarehouses();
  const totals = useMirrorQuery(['products', 'warehouseTotals'], listWarehouseTotals).data;
  const data = useMemo(
    () =>
      totals &&
      warehouses.data?.map((warehouse) => ({
        ...warehouse,
        productCount: 0,
        totalUnits: 0,
        ...totals.find(({ id }) => id === warehouse.id),
      })),
    [warehouses.data, totals],
  );
  return { ...warehouses, data };
}

/** Returns a function that gives a warehouse's name, or an empty text for one that was deleted. */
export function useWarehouseName(): (id: string) => string {
  const warehouses = useWarehouses();
  return (id) => findWarehouse(warehouses, id).data?.name ?? '';
}

export function findWarehouse(warehouses: Resource<Warehouse[]>, id: string): Resource<Warehouse | null> {
  return {
    ...warehouses,
    data: warehouses.data && (warehouses.data.find((warehouse) => warehouse.id === id) ?? null),
  };
}

/** Resolves once the mirror has the change, so that the next screen shows it. */
export function useWarehouseWrite<Name extends 'createWarehouse' | 'updateWarehouse' | 'deleteWarehouse'>(
  name: Name,
): Write<Name> {
  return useServerWrite(name, [], useSession().sync.runSync);
}
