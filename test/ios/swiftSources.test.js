import {name as appName} from '../../app.json';
import {listFiles, readText} from './projectFiles';
import {findNodes, findSyntaxErrorLines, parseSwift, parseSwiftFile} from './swiftSyntax';

const SWIFT_PATHS = listFiles(['Shared', 'Vestochka', 'VestochkaControls'], ['.swift']);
const RECOGNITION_TASK_PATH = 'Vestochka/Speech/RecognitionTask.swift';

function findPathsMatching(pattern) {
  return SWIFT_PATHS.filter(filePath => pattern.test(readText(filePath)));
}

describe('syntax', () => {
  test.each(SWIFT_PATHS)('%s parses', filePath => {
    expect(findSyntaxErrorLines(parseSwiftFile(filePath))).toEqual([]);
  });

  test.each(['func run() { start(1 }', 'let = = 1'])('the parser rejects "%s"', source => {
    expect(findSyntaxErrorLines(parseSwift(source))).toContain(1);
  });
});

describe('speech stays on the phone', () => {
  const [initializer] = findNodes(parseSwiftFile(RECOGNITION_TASK_PATH), 'init_declaration');
  const [body] = findNodes(initializer, 'statements');
  const topLevelStatements = body.children().map(statement => statement.text());

  test('only RecognitionTask creates a recognizer or a request', () => {
    const constructorCallPattern = /SFSpeech(Recognizer|\w+Request)\(/;

    expect(findPathsMatching(constructorCallPattern)).toEqual([RECOGNITION_TASK_PATH]);
  });

  test('a task cannot be created without on-device support for Russian', () => {
    expect(topLevelStatements).toContainEqual(
      expect.stringMatching(/^guard .*"ru-RU".*,\s+recognizer\.supportsOnDeviceRecognition\s+else/),
    );
  });

  test('every task requires on-device recognition', () => {
    expect(topLevelStatements).toContain('request.requiresOnDeviceRecognition = true');
  });

  test('no source uses an API that writes audio or files', () => {
    const writerPattern =
      /AVAudioFile|AVAudioRecorder|AVAssetWriter|FileManager|FileHandle|\.write\(/;

    expect(findPathsMatching(writerPattern)).toEqual([]);
  });
});

test('the hardware format is validated before the microphone tap is installed', () => {
  const [sourceBeforeTap] = readText('Vestochka/Speech/MicrophoneCapture.swift').split(
    '.installTap(',
  );

  expect(sourceBeforeTap).toContain('let hardwareFormat = engine.inputNode.inputFormat(forBus: 0)');
  expect(sourceBeforeTap).toContain('guard hardwareFormat.sampleRate > 0');
});

describe('Siri phrases', () => {
  const provider = parseSwiftFile('Vestochka/QuickStart/VestochkaShortcuts.swift');
  const [phraseArray] = findNodes(provider, 'array_literal');
  const phrases = findNodes(phraseArray, 'line_string_literal').map(literal => literal.text());

  test.each(phrases)('%s contains the app name', phrase => {
    expect(phrase).toContain('\\(.applicationName)');
  });

  test('the Russian strings file lists the same phrases', () => {
    const expectedLines = phrases
      .map(phrase => phrase.replace('\\(.applicationName)', '${applicationName}'))
      .map(key => `${key} = ${key};`);

    const strings = readText('Vestochka/QuickStart/ru.lproj/AppShortcuts.strings');

    expect(strings.trim().split('\n')).toEqual(expectedLines);
  });
});

test('the scene starts the component that app.json names', () => {
  expect(readText('Vestochka/SceneDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

test('HTTP requests use an ephemeral session', () => {
  expect(readText('Vestochka/AppDelegate.swift')).toMatch(
    /RCTSetCustomNSURLSessionConfigurationProvider \{\s+let configuration = URLSessionConfiguration\.ephemeral/,
  );
});
