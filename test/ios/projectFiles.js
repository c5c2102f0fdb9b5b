import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');

// Every path in this module is relative to ios/.
export function resolvePath(filePath) {
  return path.join(IOS_DIRECTORY, filePath);
}

export function readBuffer(filePath) {
  return fs.readFileSync(resolvePath(filePath));
}

export function readText(filePath) {
  return readBuffer(filePath).toString('utf8');
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

export function listFiles(directories, extensions) {
  return directories
    .flatMap(directory =>
      fs
        .readdirSync(resolvePath(directory), {recursive: true})
        .map(name => path.join(directory, name)),
    )
    .filter(filePath => extensions.includes(path.extname(filePath)))
    .sort();
}
