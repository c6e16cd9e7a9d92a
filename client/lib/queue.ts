/** Runs jobs one at a time, in order. A failure reaches its own caller and holds nobody up. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}
