// Builds the iOS and Android release bundles, and checks their size and their sources.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 8_000_000;
const NON_PRODUCTION_SOURCE = /^\/?(benchmarks|dev|e2e|testing)\/|^(?!.*node_modules).*__tests__/;

const projectDirectory = path.join(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'dist');

function runExpo(...expoArguments) {
  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  // The pattern above only works if the source map's paths start at the project's root.
  if (!sources.includes('/Root.tsx')) {
    throw new Error(`The ${platform} source map does not list /Root.tsx`);
  }
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has size=${size}, above ${MAX_BUNDLE_BYTES}`);
  }
}

runExpo('config', '--type', 'introspect');
runExpo('export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory);

const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  checkBundle(platform, path.join(outputDirectory, bundle));
}
