export class Overdue extends Error {}

/** Stops waiting for `work` after so long. The work itself goes on, and needs a limit of its own. */
export function within<Result>(seconds: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Overdue(`No answer within ${seconds} seconds`)),
      seconds * 1000,
    );
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
