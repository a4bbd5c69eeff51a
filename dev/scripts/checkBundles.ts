import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {dirname, join, resolve} from 'node:path';
import {METRO_VARIABLES} from '../preview/metro';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_ANDROID_BYTECODE_MB = 6.5;
/** Metro's source paths start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles and compiles with the options of the Gradle and Xcode release builds. */
function buildBundle(platform: string): {sources: string[]; bytecodeMb: number} {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', resolve('index.js')],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ],
    {env: {...process.env, ...METRO_VARIABLES}, stdio: ['ignore', 'ignore', 'inherit']},
  );
  execFileSync(HERMESC_PATH, [
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return {
    sources: JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
    bytecodeMb: statSync(bytecodePath).size / 1e6,
  };
}

function findProblems(platform: string): string[] {
  const {sources, bytecodeMb} = buildBundle(platform);
  console.log(`${platform}: ${sources.length} modules, ${bytecodeMb.toFixed(2)} MB of bytecode`);

  const problems = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `The ${platform} release bundle contains ${source}`);
  if (!sources.includes('/src/App.tsx')) {
    problems.push(`The ${platform} source map lacks /src/App.tsx, so its paths cannot be checked`);
  }
  if (platform === 'android' && bytecodeMb > MAX_ANDROID_BYTECODE_MB) {
    problems.push(`The android bytecode exceeds ${MAX_ANDROID_BYTECODE_MB} MB`);
  }
  return problems;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const problem of ['android', 'ios'].flatMap(findProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
