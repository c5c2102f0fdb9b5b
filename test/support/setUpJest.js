import {format} from 'node:util';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'];
const BOTTOM_SHEET_WARNINGS = [
  // It passes dependency arrays, which Reanimated needs on the web and ignores on iOS.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native view tags.
  "Couldn't find the scrollable node handle id!",
];
const consoleOutput = [];

// The app logs nothing, so any output is a warning from a library, or a leak.
for (const methodName of CONSOLE_METHODS) {
  console[methodName] = (...args) => consoleOutput.push(format(...args));
}

afterEach(() => {
  const lines = consoleOutput
    .splice(0)
    .filter(line => !BOTTOM_SHEET_WARNINGS.some(warning => line.startsWith(warning)));
  if (lines.length > 0) {
    throw new Error(`Expected no console output, received:\n${lines.join('\n')}`);
  }
});
