import fs from 'node:fs';
import {version} from '../../package.json';
import {listFiles, readText, resolvePath} from './projectFiles';
import {
  getBuildPhase,
  getBuildPhasePaths,
  getBuildPhases,
  getBuildSettings,
  getTarget,
  getTargetId,
  objectsById,
  pathsById,
  project,
} from './xcodeProject';

const APP = 'Vestochka';
const EXTENSION = 'VestochkaControls';
const SOURCE_EXTENSIONS = ['.swift', '.m'];
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

describe('references', () => {
  const referencedIds = JSON.stringify(Object.values(objectsById)).match(OBJECT_ID_PATTERN);

  test('every referenced object exists', () => {
    expect(referencedIds.filter(id => !objectsById[id])).toEqual([]);
  });

  test('every object is referenced', () => {
    expect(Object.keys(objectsById).filter(id => !referencedIds.includes(id))).toEqual([]);
  });

  test('every referenced file exists, apart from build products and pods', () => {
    const missingPaths = Object.entries(objectsById)
      .filter(([, {isa, sourceTree}]) => isa === 'PBXFileReference' && sourceTree === '<group>')
      .map(([id]) => pathsById[id])
      .filter(filePath => !filePath.startsWith('Pods/') && !fs.existsSync(resolvePath(filePath)));

    expect(missingPaths).toEqual([]);
  });

  test('the shared scheme refers only to the app target', () => {
    const scheme = readText('Vestochka.xcodeproj/xcshareddata/xcschemes/Vestochka.xcscheme');

    expect(new Set(scheme.match(OBJECT_ID_PATTERN))).toEqual(new Set([getTargetId(APP)]));
  });
});

describe('target membership', () => {
  test.each([APP, EXTENSION])('%s compiles its own sources and the shared ones', targetName => {
    expect(getBuildPhasePaths(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listFiles([targetName, 'Shared'], SOURCE_EXTENSIONS),
    );
  });

  test('the app bundles the fonts, images, privacy manifest and Siri phrases', () => {
    expect(getBuildPhasePaths(APP, 'PBXResourcesBuildPhase')).toEqual([
      ...listFiles(['../assets/fonts'], ['.otf']),
      'Vestochka/Images.xcassets',
      'Vestochka/PrivacyInfo.xcprivacy',
      'Vestochka/QuickStart/ru.lproj/AppShortcuts.strings',
    ]);
  });
});

describe('widget extension', () => {
  test('is an app extension', () => {
    expect(getTarget(EXTENSION).productType).toBe('com.apple.product-type.app-extension');
  });

  test('is a dependency of the app', () => {
    const dependencyIds = getTarget(APP).dependencies.map(id => objectsById[id].target);

    expect(dependencyIds).toEqual([getTargetId(EXTENSION)]);
  });

  test('is copied into the PlugIns directory of the app', () => {
    expect(getBuildPhase(APP, 'PBXCopyFilesBuildPhase').dstSubfolderSpec).toBe(13);
    expect(getBuildPhasePaths(APP, 'PBXCopyFilesBuildPhase')).toEqual(['VestochkaControls.appex']);
  });

  test('is embedded directly after the resources, which avoids a build cycle', () => {
    const phaseTypes = getBuildPhases(APP).map(phase => phase.isa);
    const resourcesIndex = phaseTypes.indexOf('PBXResourcesBuildPhase');

    expect(phaseTypes[resourcesIndex + 1]).toBe('PBXCopyFilesBuildPhase');
  });
});

describe.each(['Debug', 'Release'])('%s build settings', configurationName => {
  const appSettings = getBuildSettings(APP, configurationName);
  const extensionSettings = getBuildSettings(EXTENSION, configurationName);

  describe.each([
    [APP, appSettings],
    [EXTENSION, extensionSettings],
  ])('%s', (targetName, settings) => {
    test('has the version of package.json', () => {
      expect(settings.MARKETING_VERSION).toBe(version);
    });

    test('requires iOS 18', () => {
      expect(settings.IPHONEOS_DEPLOYMENT_TARGET).toBe('18.0');
    });

    test('is built for iPhone only', () => {
      expect(settings.TARGETED_DEVICE_FAMILY).toBe(1);
    });

    test('uses the Swift 5 language mode', () => {
      expect(settings.SWIFT_VERSION).toBe('5.0');
    });

    test('uses the Info.plist in its directory', () => {
      expect(settings.INFOPLIST_FILE).toBe(`${targetName}/Info.plist`);
    });
  });

  test('the bundle identifier of the extension extends that of the app', () => {
    expect(extensionSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${appSettings.PRODUCT_BUNDLE_IDENTIFIER}.controls`,
    );
  });

  test('both targets have the same build number', () => {
    expect(extensionSettings.CURRENT_PROJECT_VERSION).toBe(appSettings.CURRENT_PROJECT_VERSION);
  });

  test('the app disables script sandboxing, which would fail the bundling phase', () => {
    expect(appSettings.ENABLE_USER_SCRIPT_SANDBOXING).toBe('NO');
  });

  test('the extension defines WIDGET_EXTENSION', () => {
    expect(extensionSettings.SWIFT_ACTIVE_COMPILATION_CONDITIONS).toContain('WIDGET_EXTENSION');
  });
});

test('the development language is Russian', () => {
  expect(project).toMatchObject({developmentRegion: 'ru', knownRegions: ['ru', 'Base']});
});

test('the Podfile requires iOS 18', () => {
  expect(readText('Podfile')).toContain("platform :ios, '18.0'");
});
