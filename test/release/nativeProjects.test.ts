import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import manifest from '../../package.json';

const xcodeProject = readFileSync('ios/Evengut.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = readFileSync('ios/Evengut/Info.plist', 'utf8');

test('every native dependency autolinks on both platforms', () => {
  const { dependencies } = JSON.parse(
    execFileSync('node_modules/.bin/react-native', ['config'], { encoding: 'utf8' }),
  );
  const nativePackages = Object.keys(manifest.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
  );
  const linkedPackages = Object.keys(dependencies).filter(
    name => dependencies[name].platforms.ios && dependencies[name].platforms.android,
  );
  expect(linkedPackages.sort()).toEqual([...nativePackages, 'evengut-pdf-pages'].sort());
});

test('each font in the Xcode project exists and is declared in Info.plist', () => {
  const fontPaths = [...xcodeProject.matchAll(/path = "\.\.\/(.+\.ttf)"/g)].map(match => match[1]);
  expect(
    fontPaths.filter(path => existsSync(path) && infoPlist.includes(path.split('/').at(-1))),
  ).toHaveLength(3);
});

test('no iOS permission has empty usage text', () => {
  expect(infoPlist).not.toMatch(/UsageDescription<\/key>\s*<string><\/string>/);
});
