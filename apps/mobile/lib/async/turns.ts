/** Runs tasks that share a key one after another, whether they fail or not. */
export function createTurns() {
  const lastOf = new Map<string, Promise<unknown>>();
  return <Result>(key: string, task: () => Promise<Result>) => {
    const result = (lastOf.get(key) ?? Promise.resolve()).then(task);
    lastOf.set(
      key,
      result.catch(() => {})
    );
    return result;
  };
}
