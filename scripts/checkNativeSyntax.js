// Parses the project's native sources and the ones that patches/ changes.
// Usage: node --liftoff-only scripts/checkNativeSyntax.js [ROOT_DIRECTORY]
// Without that flag, V8 spends seconds optimizing the WebAssembly grammars.
const assert = require('assert');
const { applyPatch, parsePatch, reversePatch } = require('diff');
const fs = require('fs');
const path = require('path');
const plist = require('plist');
const { Language, Parser } = require('web-tree-sitter');
const xcode = require('xcode');

const PROJECT_DIRECTORIES = [
  'android/app/src',
  'ios/LendTag',
  'ios/LendTag.xcodeproj',
];

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function listErrorNodes(node) {
  const children = node.children.filter(child => child.hasError);
  if (node.isError || children.length === 0) {
    return node.hasError ? [node] : [];
  }
  return children.flatMap(listErrorNodes);
}

/**
 * The grammars reject some valid library code, such as Objective-C macros, so
 * an error that the file also has without its `patch` is ignored.
 */
async function checkSourceFile(grammarName, { filePath, patch }) {
  const parser = new Parser().setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`),
    ),
  );
  const listErrors = text => listErrorNodes(parser.parse(text).rootNode);

  const source = readText(filePath);
  const baselineSource = patch ? applyPatch(source, reversePatch(patch)) : '';
  assert(baselineSource !== false, 'Patch is not applied: run npm ci');
  const baselineErrors = listErrors(baselineSource);
  const newError = listErrors(source).find(
    (node, index) => node.text !== baselineErrors[index]?.text,
  );
  assert(!newError, `Syntax error: line=${newError?.startPosition.row + 1}`);
}

function checkPropertyList({ filePath }) {
  plist.parse(readText(filePath));
}

const CHECKS_BY_EXTENSION = {
  '.java': file => checkSourceFile('java', file),
  '.kt': file => checkSourceFile('kotlin', file),
  '.m': file => checkSourceFile('objc', file),
  '.pbxproj': file => xcode.project(file.filePath).parseSync(),
  '.plist': checkPropertyList,
  '.swift': file => checkSourceFile('swift', file),
  '.xcprivacy': checkPropertyList,
};

function listNativeFiles() {
  const projectFiles = PROJECT_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(directory, { recursive: true })
      .map(name => ({ filePath: path.join(directory, name) })),
  );
  const patchedFiles = fs
    .readdirSync('patches')
    .flatMap(name => parsePatch(readText(path.join('patches', name))))
    .map(patch => ({ filePath: patch.newFileName.replace(/^b\//, ''), patch }));
  return [...projectFiles, ...patchedFiles].filter(
    ({ filePath }) => path.extname(filePath) in CHECKS_BY_EXTENSION,
  );
}

async function checkNativeSyntax() {
  await Parser.init();
  for (const file of listNativeFiles()) {
    try {
      await CHECKS_BY_EXTENSION[path.extname(file.filePath)](file);
      console.log(`PASS ${file.filePath}`);
    } catch (error) {
      console.error(`FAIL ${file.filePath}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

process.chdir(process.argv[2] ?? path.resolve(__dirname, '..'));
checkNativeSyntax();
