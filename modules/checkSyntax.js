// Parses the native sources with tree-sitter. This finds syntax errors only; it is no compiler.
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");
const { Language, Parser } = require("web-tree-sitter");

const ROOT_DIRECTORY = path.join(__dirname, "..");
const LANGUAGE_NAMES = { ".swift": "swift", ".kt": "kotlin" };

function listFiles(directory) {
  const names = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return names.map((name) => path.join(directory, name));
}

function readText(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8");
}

function listPatchedFiles(patchPath) {
  return Array.from(readText(patchPath).matchAll(/^\+\+\+ b\/(\S+)/gm), (match) => match[1]);
}

async function checkSyntax() {
  await Parser.init();
  const filePaths = [...listFiles("modules"), ...listFiles("patches").flatMap(listPatchedFiles)];
  for (const [extension, languageName] of Object.entries(LANGUAGE_NAMES)) {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`);
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    for (const filePath of filePaths.filter((name) => name.endsWith(extension))) {
      const { hasError } = parser.parse(readText(filePath)).rootNode;
      console.log(`${hasError ? "syntax error" : "ok"}: ${filePath}`);
      if (hasError) process.exitCode = 1;
    }
  }
}

checkSyntax();
