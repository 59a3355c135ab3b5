import fs from 'node:fs';
import {fontFamilies} from '../../src/constants/typography';

const fontFileNames = Object.values(fontFamilies)
  .flatMap(familyByWeight => Object.values(familyByWeight))
  .map(family => `${family}.ttf`);

describe.each(fontFileNames)('%s', fileName => {
  test('is an Android asset', () => {
    const asset = fs.readFileSync(
      `android/app/src/main/assets/fonts/${fileName}`,
    );

    expect(asset.equals(fs.readFileSync(`src/assets/fonts/${fileName}`))).toBe(
      true,
    );
  });

  test('is a resource of the Xcode target', () => {
    const project = fs.readFileSync(
      'ios/Qandil.xcodeproj/project.pbxproj',
      'utf8',
    );

    expect(project).toContain(`/* ${fileName} in Resources */,`);
  });

  test('is registered in Info.plist', () => {
    const propertyList = fs.readFileSync('ios/Qandil/Info.plist', 'utf8');

    expect(propertyList).toContain(`<string>${fileName}</string>`);
  });
});
