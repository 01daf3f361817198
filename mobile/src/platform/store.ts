import { configureStore, createAction, type Store, type UnknownAction } from '@reduxjs/toolkit';

type Values = Readonly<Record<string, unknown>>;

const valuesSet = createAction<Values>('values/set');

/** The slice for single values that are never written to disk with the store, such as the toast on show. */
export function values(state: Values = {}, action: UnknownAction): Values {
  return valuesSet.match(action) ? { ...state, ...action.payload } : state;
}

export function createStore(): Store<{ values: Values }> {
  return configureStore({
    reducer: { values },
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
}

/** The app's one store. The offline queue adds its slices to it. */
export const store = createStore();

/** Plain functions `get` and `set` it; components pass `select` to `useSelector`. */
export function storeValue<T>(name: string, initial: T) {
  const select = (state: { values: Values }): T =>
    name in state.values ? (state.values[name] as T) : initial;
  return {
    select,
    get: (): T => select(store.getState()),
    set: (value: T): void => void store.dispatch(valuesSet({ [name]: value })),
  };
}
