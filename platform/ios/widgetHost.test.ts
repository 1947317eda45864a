import { createIosWidgetHost } from './widgetHost';

function createNativeModule() {
  const listeners = new Set();
  return {
    publishSnapshot: jest.fn(async () => {}),
    onRequestQueued(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitRequestQueued: () => listeners.forEach(listener => listener('key')),
  };
}

test('publishes the snapshot as JSON', async () => {
  const nativeModule = createNativeModule();
  const snapshot = { version: 1, activeTrip: null };

  await createIosWidgetHost(nativeModule).publishSnapshot(snapshot);

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(
    '{"version":1,"activeTrip":null}',
  );
});

test('notifies a subscriber of a queued request, without the payload', () => {
  const nativeModule = createNativeModule();
  const listener = jest.fn();
  createIosWidgetHost(nativeModule).subscribe(listener);

  nativeModule.emitRequestQueued();

  expect(listener.mock.calls).toEqual([[]]);
});

test('stops notifying after unsubscribe', () => {
  const nativeModule = createNativeModule();
  const listener = jest.fn();
  const unsubscribe = createIosWidgetHost(nativeModule).subscribe(listener);

  unsubscribe();
  nativeModule.emitRequestQueued();

  expect(listener).not.toHaveBeenCalled();
});

test('throws on creation, not on import, without the native module', () => {
  expect(() => createIosWidgetHost()).toThrow('LeewayWidget');
});
