// Fails on words that no screen asks for, and on Dutch and English that take different values.
// A key that is missing in either language is a type error already.
import { resolve } from 'node:path';
import ts from 'typescript';
import { words } from '../apps/mobile/src/i18n/words';

/** Looked up by a code from the server, and words.ts proves that each code has its words. */
const BY_CODE = /^(\w+\.)?(refusals|problems)\./;
const PLURAL = /_(one|other)$/;

const flatten = (tree: object, prefix = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]: [string, object | string]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const configFile = resolve('apps/mobile/tsconfig.json');
const config = ts.getParsedCommandLineOfConfigFile(configFile, undefined, {
  ...ts.sys,
  onUnRecoverableConfigFileDiagnostic: () => undefined,
});
if (!config) throw new Error(`${configFile} cannot be read.`);
const program = ts.createProgram(config.fileNames, config.options);
const checker = program.getTypeChecker();

/** Every text that an expression can be, going by its type. */
function textsOf(node: ts.Expression): string[] {
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(textsOf);
  if (ts.isTemplateExpression(node)) {
    return node.templateSpans.reduce(
      (heads, { expression, literal }) =>
        heads.flatMap((head) => textsOf(expression).map((text) => head + text + literal.text)),
      [node.head.text],
    );
  }
  const type = checker.getTypeAtLocation(node);
  const known = checker.getBaseConstraintOfType(type) ?? type;
  return (known.isUnion() ? known.types : [known]).flatMap((each) =>
    each.isStringLiteral() || each.isNumberLiteral() ? String(each.value) : [],
  );
}

const asked = new Set<string>();
function collect(node: ts.Node): void {
  if (ts.isCallExpression(node) && /(^|\.)t$/.test(node.expression.getText()) && node.arguments[0])
    for (const key of textsOf(node.arguments[0])) asked.add(key);
  ts.forEachChild(node, collect);
}
for (const name of config.fileNames) {
  const file = program.getSourceFile(name);
  if (file) collect(file);
}

const dutch = new Map(flatten(words.nl));
const valuesIn = (text = '') => [...new Set(text.match(/\{\{\w+\}\}/g))].sort().join();
const faults = flatten(words.en).flatMap(([key, english]) => [
  ...(BY_CODE.test(key) || asked.has(key.replace(PLURAL, '')) ? [] : [`${key} is never used`]),
  ...(valuesIn(english) === valuesIn(dutch.get(key)) ? [] : [`${key} takes other values in Dutch`]),
]);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
