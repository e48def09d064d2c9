/** What a hook hands a screen for one data need. */
export interface Loadable<Data> {
  /** Undefined until something has loaded; kept through later failures. */
  data: Data | undefined;
  loading: boolean;
  error: string | null;
  retry: () => void;
}

export interface Paged<Item> extends Loadable<Item[]> {
  /** Absent once the last page is in. */
  loadMore?: () => void;
  /** True once `loadMore` has been called. */
  isPastFirstPage?: boolean;
}

/** Wraps `data` that is already in memory. */
export const toLoaded = <Data>(data: Data): Loadable<Data> => ({
  data,
  loading: false,
  error: null,
  retry: () => undefined,
});

export function mapLoadable<From, To>(
  state: Loadable<From>,
  shape: (data: From) => To,
): Loadable<To> {
  return { ...state, data: state.data === undefined ? undefined : shape(state.data) };
}

/** Several needs as one, loaded when all of them are. */
export function allLoaded<Parts extends object>(parts: {
  [Key in keyof Parts]: Loadable<Parts[Key]>;
}): Loadable<Parts> {
  const entries = Object.entries<Loadable<unknown>>(parts);
  const states = entries.map(([, state]) => state);
  return {
    data: states.every((state) => state.data !== undefined)
      ? (Object.fromEntries(entries.map(([key, state]) => [key, state.data])) as Parts)
      : undefined,
    loading: states.some((state) => state.loading),
    error: states.find((state) => state.error)?.error ?? null,
    retry: () => states.forEach((state) => state.retry()),
  };
}
