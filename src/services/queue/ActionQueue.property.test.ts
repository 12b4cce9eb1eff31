import { buildAction, openQueue, queueStorage, runRetries } from '../../../test/queueHarness';
import { AppError } from '../../utils/errors';

const SEEDS = Array.from({ length: 40 }, (_, index) => index + 1);
const ACTION_COUNT = 25;
const OUTCOMES = ['success', 'success', 'timeout', 'lostResponse', 'serverError', 'unauthorized'];

/** A Lehmer generator. The returned function gives an integer below `limit`. */
function createRandom(seed: number) {
  let state = seed * 7919;
  return (limit: number) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

async function runScenario(seed: number) {
  const getRandom = createRandom(seed);
  const waitRandomly = (maxMs: number) =>
    new Promise((resolve) => setTimeout(resolve, getRandom(maxMs)));
  // The server's state: the subject of each applied action, by Idempotency-Key, in order.
  const appliedSubjects = new Map<string, string>();
  let isOffline = false;

  async function sendAction({ id, subject }) {
    if (isOffline) throw new AppError('network');
    const outcome = OUTCOMES[getRandom(OUTCOMES.length)];
    if (outcome === 'success' || outcome === 'lostResponse') appliedSubjects.set(id, subject);
    await waitRandomly(2000);
    if (outcome !== 'success')
      throw new AppError(outcome, { serverError: 503, unauthorized: 401 }[outcome]);
  }

  async function startProcess() {
    let isKilled = false;
    // A write takes time, and is lost if the process is killed meanwhile.
    async function setItem(key: string, value: string) {
      await waitRandomly(500);
      return isKilled ? new Promise<void>(() => undefined) : queueStorage.setItem(key, value);
    }
    const queue = await openQueue({
      sendAction,
      storage: { ...queueStorage, setItem },
      isOffline: () => isOffline,
    });
    function killProcess() {
      isKilled = true;
      queue.close();
    }
    return { queue, killProcess };
  }

  let app = await startProcess();
  for (let index = 0; index < ACTION_COUNT; index++) {
    await Promise.all([
      app.queue.enqueue(buildAction(String(index))),
      jest.advanceTimersByTimeAsync(2000 + getRandom(5000)),
    ]);
    isOffline = getRandom(5) === 0;
    if (getRandom(3) === 0) {
      app.killProcess();
      app = await startProcess();
    }
  }
  isOffline = false;
  for (let index = 0; index < ACTION_COUNT; index++) await runRetries();
  return { actions: app.queue.actions, applied: [...appliedSubjects.values()] };
}

test.each(SEEDS)(
  'seed %i: each action is applied once and in order, or is visibly failed',
  async (seed) => {
    const { actions, applied } = await runScenario(seed);
    const failedSubjects = actions
      .filter(({ status }) => status === 'failed')
      .map(({ subject }) => subject);
    const expectedSubjects = Array.from({ length: ACTION_COUNT }, (_, index) =>
      String(index),
    ).filter(
      // An action whose every response was lost is both applied and failed.
      (subject) => applied.includes(subject) || !failedSubjects.includes(subject),
    );
    expect(applied).toEqual(expectedSubjects);
  },
);
