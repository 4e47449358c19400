export const sleep = (ms: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, ms));

export function withDeadline<Result>(
  pending: Promise<Result>,
  ms: number,
  lateError: () => Error
) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(lateError()), ms);
    void pending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
