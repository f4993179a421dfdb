/** Loads a data set on first use. Together they take a second and 150 MB, which a server shouldn't pay to start. */
export function lazy<Data>(load: () => Promise<Data>): () => Promise<Data> {
  let loading: Promise<Data> | undefined;
  return () => (loading ??= load());
}
