/** Simulates a killed process: from a chosen step on, every step throws. */
export function createKillSwitch() {
  let remainingStepCount = Infinity;

  function runStep() {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) {
      throw new Error('The process was killed');
    }
  }

  return {
    /** Pass as `beforeWrite`, so that each stored key is a step. */
    runStep,
    killAfter(stepCount) {
      remainingStepCount = stepCount;
    },
    /** Returns whether the kill happened. */
    reset() {
      const wasKilled = remainingStepCount < 0;
      remainingStepCount = Infinity;
      return wasKilled;
    },
    /** A copy of `service` in which each call of `methodNames` is a step. */
    wrapService(service, methodNames) {
      const wrappedMethods = methodNames.map(name => [
        name,
        async (...parameters) => {
          runStep();
          return service[name](...parameters);
        },
      ]);
      return { ...service, ...Object.fromEntries(wrappedMethods) };
    },
  };
}
