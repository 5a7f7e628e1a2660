import { useSyncExternalStore } from 'react';
import type { Observable } from '@/services/observable';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders again only when the selected value changes. `select` must return a primitive. */
export function useSelectedValue<Value, Selected>(
  observable: Observable<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getValue()));
}
