import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';

import { listNativeFiles, readFile } from '../project';

registerDynamicLanguage({ kotlin, swift });

it.each(listNativeFiles(/\.kt$/))('%s is valid Kotlin syntax', file => {
  expect(findSyntaxErrors(parse('kotlin', readFile(file)).root())).toEqual([]);
});

it.each(listNativeFiles(/\.swift$/))('%s is valid Swift syntax', file => {
  expect(findSyntaxErrors(parse('swift', readFile(file)).root())).toEqual([]);
});

it.each(listNativeFiles(/\.(xml|plist|xcprivacy)$/))('%s is well-formed XML', file => {
  expect(XMLValidator.validate(readFile(file))).toBe(true);
});

it.each([
  ['kotlin', 'fun stop() { release(1 }'],
  ['swift', 'func stop() { release(1 }'],
])('detects a missing parenthesis in %s', (language, source) => {
  expect(findSyntaxErrors(parse(language, source).root())).not.toEqual([]);
});

/** The parser marks unexpected text as ERROR, and inserts an empty token for a missing one. */
function findSyntaxErrors(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}
