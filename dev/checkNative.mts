import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';

// Runs each step of a native build that needs neither Xcode nor the Android SDK.
const OUTPUT_DIRECTORY = 'build/check-native';
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|server|node_modules\/(leaflet|react-native-web))\//;

type Platform = 'ios' | 'android';

function runProgram(program: string, programArguments: string[]): string {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  };
  return execFileSync(program, programArguments, { encoding: 'utf8', env });
}

function listLinkedLibraries(configJson: string, platform: Platform): string[] {
  const { dependencies } = JSON.parse(configJson) as {
    dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  };
  return Object.keys(dependencies)
    .filter((name) => dependencies[name]?.platforms[platform])
    .sort();
}

/** The projects link through Expo, which must find every library that React Native's CLI finds. */
function checkAutolinking(platform: Platform): void {
  const expoConfig = runProgram('npx', [
    'expo-modules-autolinking',
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ]);
  const libraries = listLinkedLibraries(expoConfig, platform);
  assert.deepEqual(
    libraries,
    listLinkedLibraries(runProgram('npx', ['react-native', 'config']), platform),
  );
  console.log(`${platform}: ${libraries.length} libraries autolink`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runProgram('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file=index.ts',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const sources = sourceMap.sources.map((source) => source.replace(process.cwd(), ''));
  assert.ok(sources.includes('/App.tsx'), 'Source map paths are not relative to the project');
  assert.deepEqual(
    sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
    [],
  );

  runProgram(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules compile to ${statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

runProgram('node', [
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
  '--path=.',
  '--targetPlatform=all',
  `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
]);
console.log('codegen: passed');

for (const platform of ['ios', 'android'] as const) {
  checkAutolinking(platform);
  checkReleaseBundle(platform);
}
