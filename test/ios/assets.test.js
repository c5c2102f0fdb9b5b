import path from 'node:path';
import {parse as parseFont} from 'opentype.js';
import {PNG} from 'pngjs';
import {COLOR_SCHEMES} from '../../src/theme/colors';
import {FONT_FAMILY} from '../../src/theme/typography';
import {listFiles, readBuffer, readPlist, readText} from './projectFiles';

const ASSET_CATALOG = 'Vestochka/Images.xcassets';
const {UIAppFonts, UILaunchScreen} = readPlist('Vestochka/Info.plist');

function readAssetContents(assetName) {
  return JSON.parse(readText(`${ASSET_CATALOG}/${assetName}/Contents.json`));
}

function readImageHeaders(assetName) {
  return readAssetContents(assetName)
    .images.filter(image => image.filename)
    .map(image => PNG.sync.read(readBuffer(`${ASSET_CATALOG}/${assetName}/${image.filename}`)))
    .map(({width, height, alpha}) => ({width, height, alpha}));
}

function readColor(assetName, appearance) {
  const {colors} = readAssetContents(assetName);
  const {color} = colors.find(entry => entry.appearances?.[0].value === appearance);
  const {red, green, blue} = color.components;
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

describe('fonts', () => {
  const textFontPaths = listFiles(['../assets/fonts'], ['.otf']);

  test('the theme uses the PostScript names of the font files', () => {
    const postScriptNames = textFontPaths.map(fontPath =>
      parseFont(readBuffer(fontPath)).getEnglishName('postScriptName'),
    );

    expect(Object.values(FONT_FAMILY).sort()).toEqual(postScriptNames);
  });

  test('Info.plist registers the text fonts and the icon font that its pod bundles', () => {
    const iconFontPaths = listFiles(
      ['../node_modules/@react-native-vector-icons/ionicons/fonts'],
      ['.ttf'],
    );
    const fileNames = [...textFontPaths, ...iconFontPaths].map(fontPath => path.basename(fontPath));

    expect(UIAppFonts).toEqual(fileNames);
  });
});

test('the app icon is 1024 pixels square and has no alpha channel', () => {
  expect(readImageHeaders('AppIcon.appiconset')).toEqual([
    {width: 1024, height: 1024, alpha: false},
  ]);
});

describe('launch screen', () => {
  test('shows the logo at 76 points', () => {
    expect(readImageHeaders(`${UILaunchScreen.UIImageName}.imageset`)).toEqual([
      {width: 152, height: 152, alpha: true},
      {width: 228, height: 228, alpha: true},
    ]);
  });

  test.each([
    ['light', undefined],
    ['dark', 'dark'],
  ])('has the background of the %s theme', (schemeName, appearance) => {
    const color = readColor(`${UILaunchScreen.UIColorName}.colorset`, appearance);

    expect(color).toBe(COLOR_SCHEMES[schemeName].background);
  });

  test('shares its background with the root view', () => {
    expect(readText('Vestochka/SceneDelegate.swift')).toContain(
      `backgroundColor = UIColor(named: "${UILaunchScreen.UIColorName}")`,
    );
  });
});
