import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import {readText} from './projectFiles';

registerDynamicLanguage({swift});

export function parseSwift(source) {
  return parse('swift', source).root();
}

export function parseSwiftFile(filePath) {
  return parseSwift(readText(filePath));
}

export function findNodes(node, kind) {
  return node.findAll({rule: {kind}});
}

// The parser wraps unexpected tokens in an ERROR node, and inserts an empty node for a missing one.
export function findSyntaxErrorLines(node) {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node.range().start.line + 1];
  }
  return node.children().flatMap(findSyntaxErrorLines);
}
