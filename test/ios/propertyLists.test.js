import {readPlist} from './projectFiles';

const appInfo = readPlist('Vestochka/Info.plist');
const extensionInfo = readPlist('VestochkaControls/Info.plist');

describe.each([
  ['app', appInfo],
  ['extension', extensionInfo],
])('the %s bundle', (description, info) => {
  test('is named in Russian', () => {
    expect(info).toMatchObject({CFBundleDevelopmentRegion: 'ru', CFBundleDisplayName: 'Весточка'});
  });

  test('takes its identity from the build settings', () => {
    expect(info).toMatchObject({
      CFBundleExecutable: '$(EXECUTABLE_NAME)',
      CFBundleIdentifier: '$(PRODUCT_BUNDLE_IDENTIFIER)',
      CFBundleShortVersionString: '$(MARKETING_VERSION)',
      CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
    });
  });
});

describe('the app', () => {
  test('explains in Russian the permissions that it uses, and no others', () => {
    const russianSentence = expect.stringMatching(/^[А-ЯЁ].+\.$/);
    const usageEntries = Object.entries(appInfo).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: russianSentence,
      NSLocalNetworkUsageDescription: russianSentence,
      NSMicrophoneUsageDescription: russianSentence,
      NSSpeechRecognitionUsageDescription: russianSentence,
    });
  });

  test('says in the speech prompt that recognition stays on the phone', () => {
    expect(appInfo.NSSpeechRecognitionUsageDescription).toContain('только на этом iPhone');
  });

  test('keeps App Transport Security on', () => {
    expect(appInfo.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('cannot record in the background', () => {
    expect(appInfo.UIBackgroundModes).toBeUndefined();
  });

  test('is portrait only', () => {
    expect(appInfo.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('uses the scene lifecycle', () => {
    const configurations = appInfo.UIApplicationSceneManifest.UISceneConfigurations;

    expect(configurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });

  test('lets view controllers style the status bar, as StatusBar requires on iOS 27', () => {
    expect(appInfo.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });
});

test('the extension is a WidgetKit extension', () => {
  expect(extensionInfo.NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('Vestochka/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
