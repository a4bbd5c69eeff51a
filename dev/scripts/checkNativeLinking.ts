import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';

const CODEGEN_DIRECTORY = 'build/codegen';
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

type Platform = 'android' | 'ios';

interface ReactNativeConfig {
  dependencies: Record<string, {platforms: {android?: {sourceDir: string}}}>;
}

interface ExpoModules {
  modules: {packageName: string; projects?: {sourceDir: string}[]}[];
}

interface LinkedPackages {
  names: string[];
  gradleDirectories: string[];
}

function runScript(request: string, ...scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(request), ...scriptArguments], {
    encoding: 'utf8',
  });
}

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(runScript('expo/bin/autolinking', command, '--json', '--platform', platform));
}

/** Runs the two commands with which Gradle and CocoaPods find native code. */
function findLinkedPackages(platform: Platform): LinkedPackages {
  const {dependencies} = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  const {modules} = runAutolinking<ExpoModules>('resolve', platform === 'ios' ? 'apple' : platform);
  return {
    names: [...Object.keys(dependencies), ...modules.map(module => module.packageName)],
    gradleDirectories: [
      ...Object.values(dependencies).flatMap(({platforms}) => platforms.android ?? []),
      ...modules.flatMap(module => module.projects ?? []),
    ].map(project => project.sourceDir),
  };
}

function findUnlinkedPackages(platform: Platform, linkedNames: string[]): string[] {
  const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));
  return [
    ...Object.keys(dependencies).map(name => ({name, directory: join('node_modules', name)})),
    ...readdirSync('modules').map(name => ({name, directory: join('modules', name)})),
  ]
    .filter(
      ({name, directory}) => existsSync(join(directory, platform)) && !linkedNames.includes(name),
    )
    .map(({name}) => `${name} has ${platform} code that autolinking does not find`);
}

function readOptionalFile(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

function readPermissions(manifestPath: string): string[] {
  const matches = readOptionalFile(manifestPath).matchAll(
    /<uses-permission\s+android:name="(.+?)"/g,
  );
  return [...matches].map(([, permission]) => permission);
}

function findGradleProblems(directory: string): string[] {
  const reviewedPermissions = readPermissions(APP_MANIFEST_PATH);
  const problems = readPermissions(join(directory, 'src/main/AndroidManifest.xml'))
    .filter(permission => !reviewedPermissions.includes(permission))
    .map(
      permission => `${directory} adds ${permission}; keep or remove it in ${APP_MANIFEST_PATH}`,
    );
  for (const name of ['build.gradle', 'build.gradle.kts']) {
    if (readOptionalFile(join(directory, name)).includes('jcenter()')) {
      problems.push(`${join(directory, name)} calls jcenter(), which Gradle 9 removed`);
    }
  }
  return problems;
}

/** Throws if a linked package's specification does not compile. */
function runCodegen(platform: Platform): number {
  const outputDirectory = join(CODEGEN_DIRECTORY, platform);
  rmSync(outputDirectory, {recursive: true, force: true});
  runScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory],
  );
  return readdirSync(outputDirectory, {recursive: true, withFileTypes: true}).filter(entry =>
    entry.isFile(),
  ).length;
}

for (const platform of ['android', 'ios'] as const) {
  const {names, gradleDirectories} = findLinkedPackages(platform);
  const fileCount = runCodegen(platform);
  console.log(`${platform}: ${new Set(names).size} linked packages, ${fileCount} generated files`);

  const problems = [
    ...findUnlinkedPackages(platform, names),
    ...gradleDirectories.flatMap(findGradleProblems),
  ];
  for (const problem of problems) {
    console.error(problem);
    process.exitCode = 1;
  }
}
