import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);
const {scripts} = JSON.parse(readFileSync(new URL('package.json', SERVER_DIRECTORY)));

// The script runs without npm, so that signals reach the server's own process.
function spawnScript(scriptName, environment, commandArguments = []) {
  const [, ...nodeArguments] = scripts[scriptName].split(' ');
  const child = spawn(process.execPath, [...nodeArguments, ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({exitCode, output}));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      const {exitCode} = await Promise.race([once(child.stdout, 'data'), exit]);
      if (exitCode !== undefined) {
        throw new Error(`${scriptName} exited before printing ${pattern}:\n${output}`);
      }
    }
    return pattern.exec(output)[0];
  }

  return {child, exit, waitForOutput};
}

/** Runs a script of server/package.json and resolves to `{exitCode, output}`. */
export function runScript(scriptName, environment, commandArguments) {
  return spawnScript(scriptName, environment, commandArguments).exit;
}

/** Starts the server in its own process, as `npm start` does. */
export async function startServerProcess(environment) {
  const {child, exit, waitForOutput} = spawnScript('start', environment);
  return {
    origin: await waitForOutput(/(?<=listening at )http:\/\/127\.0\.0\.1:\d+/),
    pid: child.pid,
    waitForOutput,
    close(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
