// React Native matches JavaScript, Objective-C and Swift declarations by name at run time, so no
// compiler reports a difference between them.
import {Lang, parse} from '@ast-grep/napi';
import {PERMISSION_STATUS} from '../../src/services/permissionStatus';
import {SPEECH_ERROR} from '../../src/services/speechError';
import {nativeFakes} from '../fakes/native';
import {readText} from './projectFiles';
import {findNodes, parseSwiftFile} from './swiftSyntax';

const OBJC_TYPES_BY_SWIFT_TYPE = {
  '[String]': 'NSArray<NSString *> *',
  Int: 'NSInteger',
  RCTPromiseRejectBlock: 'RCTPromiseRejectBlock',
  RCTPromiseResolveBlock: 'RCTPromiseResolveBlock',
};

function getCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

function getStringValue(literalNode) {
  return literalNode.text().slice(1, -1);
}

function getObjcMethods(objcSource) {
  return getCaptures(objcSource, /^RCT_EXTERN_METHOD\((.+)\)$/gm).map(signature => ({
    selector: signature.replace(/\(.+?\)\w+ ?/g, ''),
    parameterTypes: getCaptures(signature, /\((.+?)\)/g),
  }));
}

function getSwiftMethods(swiftTree) {
  return swiftTree
    .findAll({rule: {kind: 'function_declaration', regex: '^@objc\\('}})
    .map(method => ({
      selector: method.text().match(/^@objc\((.+?)\)/)[1],
      parameterTypes: findNodes(method, 'parameter').map(
        parameter => OBJC_TYPES_BY_SWIFT_TYPE[parameter.children().at(-1).text()],
      ),
    }));
}

// Maps each method name to the number of arguments that JavaScript must pass.
function getExportedArgumentCounts(objcSource) {
  return Object.fromEntries(
    getObjcMethods(objcSource).map(({selector, parameterTypes}) => [
      selector.split(':')[0],
      parameterTypes.filter(type => !type.startsWith('RCTPromise')).length,
    ]),
  );
}

function getPassedArgumentCounts(wrapperTree, moduleName) {
  return Object.fromEntries(
    wrapperTree
      .findAll(`${moduleName}.$METHOD($$$ARGUMENTS)`)
      .map(call => [
        call.getMatch('METHOD').text(),
        call.getMultipleMatches('ARGUMENTS').filter(node => node.isNamed()).length,
      ]),
  );
}

// Maps each event name to the keys of the dictionary literal in the function that sends it.
function getSentEventFields(swiftTree) {
  const senders = swiftTree.findAll({rule: {kind: 'function_declaration', regex: 'sendEvent\\('}});
  return Object.fromEntries(
    senders.map(sender => [
      sender.text().match(/sendEvent\(withName: "(\w+)"/)[1],
      getCaptures(sender.text(), /"(\w+)":/g),
    ]),
  );
}

// Maps each event name to the fields that its listener destructures.
function getReceivedEventFields(wrapperTree) {
  return Object.fromEntries(
    wrapperTree
      .findAll('emitter.addListener($EVENT, $LISTENER)')
      .map(call => [
        getStringValue(call.getMatch('EVENT')),
        findNodes(call, 'shorthand_property_identifier_pattern').map(field => field.text()),
      ]),
  );
}

function getSupportedEvents(swiftTree) {
  const method = swiftTree.find({rule: {kind: 'function_declaration', regex: 'supportedEvents'}});
  return findNodes(method, 'line_string_literal').map(getStringValue);
}

function getEnumCases(filePath) {
  return findNodes(parseSwiftFile(filePath), 'enum_entry').map(entry =>
    entry.text().replace('case ', ''),
  );
}

describe.each([
  {
    moduleName: 'SpeechRecognizerModule',
    directory: 'Vestochka/Speech',
    wrapperPath: '../src/services/device/speech/createSpeechModuleClient.js',
    fake: nativeFakes.speech,
  },
  {
    moduleName: 'QuickStartModule',
    directory: 'Vestochka/QuickStart',
    wrapperPath: '../src/services/device/createQuickStart.js',
    fake: nativeFakes.quickStart,
  },
])('$moduleName', ({moduleName, directory, wrapperPath, fake}) => {
  const objcSource = readText(`${directory}/${moduleName}.m`);
  const swiftTree = parseSwiftFile(`${directory}/${moduleName}.swift`);
  const wrapperTree = parse(Lang.JavaScript, readText(wrapperPath)).root();

  test('is an event emitter of the same name in Objective-C and Swift', () => {
    expect(objcSource).toContain(`RCT_EXTERN_MODULE(${moduleName}, RCTEventEmitter)`);
    expect(swiftTree.text()).toContain(
      `@objc(${moduleName})\nfinal class ${moduleName}: RCTEventEmitter`,
    );
  });

  test('has the same selectors and parameter types in Objective-C and Swift', () => {
    expect(getSwiftMethods(swiftTree)).toEqual(getObjcMethods(objcSource));
  });

  test('exports the methods that JavaScript calls, with the same argument counts', () => {
    expect(getPassedArgumentCounts(wrapperTree, moduleName)).toEqual(
      getExportedArgumentCounts(objcSource),
    );
  });

  test('sends the events and fields that JavaScript reads', () => {
    expect(getSentEventFields(swiftTree)).toEqual(getReceivedEventFields(wrapperTree));
  });

  test('lists the events that it sends in supportedEvents', () => {
    expect(getSupportedEvents(swiftTree)).toEqual(Object.keys(getSentEventFields(swiftTree)));
  });

  test('has the same methods as its fake', () => {
    const exportedNames = Object.keys(getExportedArgumentCounts(objcSource));

    expect(Object.keys(fake.api)).toEqual(['addListener', 'removeListeners', ...exportedNames]);
  });
});

test('Swift reports the error codes that JavaScript defines', () => {
  expect(getEnumCases('Vestochka/Speech/SpeechErrorCode.swift')).toEqual(
    Object.values(SPEECH_ERROR),
  );
});

test('Swift reports the permission statuses that JavaScript defines', () => {
  expect(getEnumCases('Vestochka/Speech/SpeechPermissions.swift')).toEqual(
    Object.values(PERMISSION_STATUS),
  );
});
