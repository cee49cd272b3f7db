import { appStateLifecycle } from '../../src/platform/appStateLifecycle';

beforeEach(() => {
  globalThis.requestIdleCallback = (callback) => setTimeout(callback);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('runWhenIdle', () => {
  it('runs its task after the first second of a launch', () => {
    const task = jest.fn();
    appStateLifecycle.runWhenIdle(task);
    jest.advanceTimersByTime(1000);
    expect(task).not.toHaveBeenCalled();
    jest.runAllTimers();
    expect(task).toHaveBeenCalledTimes(1);
  });

  it('does not run a cancelled task', () => {
    const task = jest.fn();
    appStateLifecycle.runWhenIdle(task)();
    jest.runAllTimers();
    expect(task).not.toHaveBeenCalled();
  });
});
