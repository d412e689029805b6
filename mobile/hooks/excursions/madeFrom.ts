export type Loading = { error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };

/** Data worked out from several queries, in the shape that `QueryState` draws. */
export function madeFrom<Data>(queries: Loading[], data: Data | undefined) {
  return {
    data,
    error: queries.find(({ error }) => error)?.error ?? null,
    isFetching: queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
