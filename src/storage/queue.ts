/** Runs `operation` after every earlier one has settled. A nested call deadlocks. */
export type Queue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createQueue(): Queue {
    let queueTail: Promise<unknown> = Promise.resolve();
    return (operation) => {
        const result = queueTail.then(operation);
        queueTail = result.catch(() => undefined);
        return result;
    };
}
