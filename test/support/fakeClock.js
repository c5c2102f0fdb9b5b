// Importing this module puts every test of the file on fake timers.
beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-15T12:00:00')});
});

/** Drops the pending timers, as the end of a process does. */
export function dropPendingTimers() {
  // `clearAllTimers` also rewinds the clock.
  const currentTime = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(currentTime);
}
