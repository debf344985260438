interface ObservableStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

/** Calls `listener` when the result of `selectValue` changes. Returns the unsubscribe function. */
export function observeStore<State>(
  store: ObservableStore<State>,
  selectValue: (state: State) => unknown,
  listener: () => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener();
    }
  });
}
