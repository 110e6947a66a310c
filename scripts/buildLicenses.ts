/** Writes `assets/licenses.json` for the packages in the source maps that `npm run build` wrote. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^\s*(Copyright (\(c\)|©|\d{4})|\(c\) ).*$/gim;

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function findBundledDirectories(): string[] {
  const sourcePaths = readdirSync('dist', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson<{ sources: string[] }>(path.join('dist', fileName)).sources);
  return sourcePaths.flatMap((sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? []);
}

/** A direct dependency may be native code alone, which no source map names. */
function findDependencyDirectories(): string[] {
  const { dependencies = {} } = readJson<PackageManifest>('package.json');
  return Object.keys(dependencies).map((name) => `node_modules/${name}`);
}

function readLicenseFiles(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
}

/** Joins hard-wrapped lines. Most packages then share one text, which is stored once. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(
      (paragraph) => paragraph && !/^\W*(The )?MIT Licen[cs]e( \(MIT\))?\W*$/i.test(paragraph),
    )
    .join('\n\n');
}

const texts: string[] = [];
const packagesByName = new Map<string, object>();
const directories = new Set([...findBundledDirectories(), ...findDependencyDirectories()]);

for (const directory of [...directories].sort()) {
  const { name, license = '' } = readJson<PackageManifest>(path.join(directory, 'package.json'));
  const licenseFiles = readLicenseFiles(directory);
  const copyrightLines = licenseFiles.match(COPYRIGHT_LINE_PATTERN) ?? [];
  const text = unwrapParagraphs(licenseFiles.replace(COPYRIGHT_LINE_PATTERN, ''));
  if (!texts.includes(text)) texts.push(text);
  const copyright = copyrightLines.map((line) => line.trim()).join('\n');
  packagesByName.set(name, { name, license, copyright, textIndex: texts.indexOf(text) });
}

const packages = [...packagesByName.keys()].sort().map((name) => packagesByName.get(name));
writeFileSync('assets/licenses.json', `${JSON.stringify({ packages, texts }, null, 1)}\n`);
