/** Reports the syntax errors in the Swift files given as arguments. It does not check types. */
import { readFileSync } from 'node:fs';

import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

/** Returns the innermost node that contains the first error in `node`. */
function findErrorNode(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
}

const parser = new Parser();
parser.setLanguage(Swift);

const filePaths = process.argv.slice(2);
for (const filePath of filePaths) {
  const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const { row, column } = findErrorNode(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${filePaths.length} Swift files`);
