// Checks the parts of the Android and iOS builds that need no platform SDK.
const assert = require('assert');
const { execFileSync } = require('child_process');
const fs = require('fs');
const os = require('os');
const path = require('path');
const plist = require('plist');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^(dev|test|bench)\/|node_modules\/react-native-web\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackagePath(...segments) {
  return path.join(ROOT_DIRECTORY, 'node_modules', ...segments);
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runReactNativeScript(script, args) {
  return runCommand(process.execPath, [
    getPackagePath('react-native', script),
    ...args,
  ]);
}

function listNativeLibraries() {
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs
        .readdirSync(getPackagePath(name))
        .some(entry => /^android$|\.podspec$/.test(entry)),
  );
}

function checkAutolinking() {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const libraries = listNativeLibraries();
  for (const platform of PLATFORMS) {
    for (const name of libraries) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `Library is not autolinked: name=${name} platform=${platform}`,
      );
    }
  }
  return `${libraries.length} libraries on both platforms`;
}

// With the iOS 27 SDK, an app that has no scene delegate aborts at launch.
function checkSceneDelegate() {
  const readSource = name =>
    fs.readFileSync(path.join(ROOT_DIRECTORY, 'ios/LendTag', name), 'utf8');
  const manifest = plist.parse(
    readSource('Info.plist'),
  ).UIApplicationSceneManifest;
  assert(manifest, 'Info.plist has no UIApplicationSceneManifest');
  const [configuration] =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = configuration.UISceneDelegateClassName.split('.').pop();
  assert(
    readSource('AppDelegate.swift').includes(`class ${className}:`),
    `AppDelegate.swift does not declare the scene delegate: className=${className}`,
  );
  return className;
}

function checkCodegen(platform, outputDirectory) {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const outputPaths = fs.readdirSync(outputDirectory, { recursive: true });
  const specNames = listNativeLibraries().flatMap(
    name =>
      readJson(getPackagePath(name, 'package.json')).codegenConfig?.name ?? [],
  );
  for (const specName of specNames) {
    assert(
      outputPaths.some(outputPath => outputPath.includes(specName)),
      `Codegen wrote no file: specName=${specName}`,
    );
  }
  return `${specNames.length} specs`;
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const sources = readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  assert(sources.includes('index.js'), 'Source map does not list index.js');
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE.test(source),
  );
  assert(
    forbiddenSources.length === 0,
    `Release bundle contains development modules: sources=${forbiddenSources}`,
  );

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    getPackagePath('hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
  );
  const kilobytes = Math.round(fs.statSync(bytecodePath).size / 1000);
  return `${sources.length} modules, ${kilobytes} kB of Hermes bytecode`;
}

function runCheck(name, check) {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lendtag-'));
  try {
    console.log(`PASS ${name}: ${check(outputDirectory)}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

runCheck('ios scene delegate', checkSceneDelegate);
runCheck('autolinking', checkAutolinking);
for (const platform of PLATFORMS) {
  runCheck(`${platform} codegen`, directory =>
    checkCodegen(platform, directory),
  );
  runCheck(`${platform} bundle`, directory => checkBundle(platform, directory));
}
