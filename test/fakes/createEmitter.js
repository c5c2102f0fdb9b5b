/** A single event with the subscription style of the device services. */
export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}
