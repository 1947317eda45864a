import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../../src/services/appLifecycle';
import type { Services } from '../../src/services/services';
import { startRuntime, type Runtime } from '../../src/store/runtime/runtime';

/** Starts and stops the app as an operating system would. */
export function createAppProcess(
  getServices: () => Omit<Services, 'lifecycle'>,
) {
  const state = createStore<{ runtime: Runtime | null }>(() => ({
    runtime: null,
  }));
  const visibility = createStore(() => ({ isForeground: false }));
  const lifecycle: AppLifecycle = {
    isForeground: () => visibility.getState().isForeground,
    subscribe: listener => visibility.subscribe(() => listener()),
  };
  let lastTransition: Promise<unknown> = Promise.resolve();

  /** Serialized, so that two runtimes never share the storage. */
  function enqueueTransition<Result>(
    transition: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => {});
    return result;
  }

  return {
    state,
    setForeground: (isForeground: boolean) =>
      visibility.setState({ isForeground }),
    launch: () =>
      enqueueTransition(async () => {
        visibility.setState({ isForeground: true });
        const runtime =
          state.getState().runtime ??
          startRuntime({ ...getServices(), lifecycle });
        state.setState({ runtime });
        return runtime;
      }),
    terminate: () =>
      enqueueTransition(async () => {
        const { runtime } = state.getState();
        state.setState({ runtime: null });
        await runtime?.stop();
        visibility.setState({ isForeground: false });
      }),
    /** Uses the running app, or else starts it without UI for this task alone. */
    runTask: <Result>(task: (runtime: Runtime) => Promise<Result>) =>
      enqueueTransition(async () => {
        const runningRuntime = state.getState().runtime;
        const runtime =
          runningRuntime ?? startRuntime({ ...getServices(), lifecycle });
        try {
          const result = await task(runtime);
          await runtime.waitUntilIdle();
          return result;
        } finally {
          if (!runningRuntime) {
            await runtime.stop();
          }
        }
      }),
  };
}
