// Builds both release bundles and compiles them to Hermes bytecode. Needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTE_COUNT = 4_000_000;
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e'].map(
  name => path.resolve(name) + path.sep,
);
const HERMESC_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  HERMESC_DIRECTORIES[process.platform]
}/hermesc`;

function runCommand(command, argumentText) {
  execFileSync(command, argumentText.split(' '), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  runCommand(
    'npx',
    `react-native bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${basePath}.js --sourcemap-output ${basePath}.map --assets-dest ${basePath}-assets`,
  );
  runCommand(
    HERMESC_PATH,
    `-O -w -emit-binary -out ${basePath}.hbc ${basePath}.js`,
  );

  const { sources } = JSON.parse(readFileSync(`${basePath}.map`, 'utf8'));
  const toolingSources = sources.filter(source =>
    TOOLING_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(directory),
    ),
  );
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${toolingSources.join(', ')}`,
    );
  }

  const byteCount = statSync(`${basePath}.js`).size;
  console.log(
    `${platform}: ${byteCount} bytes of JavaScript, ${
      statSync(`${basePath}.hbc`).size
    } bytes of bytecode`,
  );
  if (byteCount > MAX_BYTE_COUNT) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; expected at most ${MAX_BYTE_COUNT}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(buildBundle);
