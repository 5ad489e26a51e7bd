import {readdirSync, readFileSync} from 'node:fs';

const FONT_DIRECTORIES = [
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  'src/assets/fonts',
];

it('lists every bundled font in UIAppFonts, without which iOS does not load it', () => {
  const expectedFileNames = FONT_DIRECTORIES.flatMap(directory =>
    readdirSync(directory).filter(fileName => fileName.endsWith('.ttf')),
  );
  const infoPlist = readFileSync('ios/Palascope/Info.plist', 'utf8');

  const [fontList] = infoPlist.match(/<key>UIAppFonts<\/key>.*?<\/array>/s);

  expect(fontList.match(/[\w-]+\.ttf/g)).toEqual(expectedFileNames);
});
