import { createTaskQueue } from './taskQueue';

describe('createTaskQueue', () => {
  it('runs no more tasks at once than its concurrency', async () => {
    const enqueue = createTaskQueue(2);
    let runningCount = 0;
    async function countRunningTasks() {
      const count = ++runningCount;
      await Promise.resolve();
      runningCount -= 1;
      return count;
    }

    const counts = await Promise.all(Array.from({ length: 6 }, () => enqueue(countRunningTasks)));

    expect(Math.max(...counts)).toBe(2);
  });

  it('continues after a task fails', async () => {
    const enqueue = createTaskQueue(1);

    const results = await Promise.allSettled([
      enqueue(() => Promise.reject(new Error('failed'))),
      enqueue(() => Promise.resolve()),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
