import type { Store } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../native/subscription';

/** Calls `listener` whenever the selected value changes, but not for its initial value. */
export function watchState<State, Value>(
  store: Pick<Store<State>, 'getState' | 'subscribe'>,
  selectValue: (state: State) => Value,
  listener: (value: Value, previousValue: Value) => void
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}
