import fs from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

function listDescendants(node: ts.Node): ts.Node[] {
  return [node, ...node.getChildren().flatMap(listDescendants)];
}

function parseFile(filePath: string): ts.SourceFile {
  const text = fs.readFileSync(filePath, 'utf8');
  return ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
}

const sourceNodes = fs
  .readdirSync('src', {recursive: true, encoding: 'utf8'})
  .filter(name => /\.tsx?$/.test(name) && !name.includes('generated'))
  .map(name => path.join('src', name))
  .concat('App.tsx')
  .flatMap(filePath => listDescendants(parseFile(filePath)));

const stringNodes = sourceNodes.filter(
  node => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node),
);

function isClassAttribute(node: ts.Node): node is ts.JsxAttribute {
  return ts.isJsxAttribute(node) && /className$/i.test(node.name.getText());
}

/** True if the value of `node` can become part of a className attribute or a clsx() result. */
function isClassValue(node: ts.Node): boolean {
  const {parent} = node;
  if (ts.isCallExpression(parent)) {
    return parent.expression.getText() === 'clsx';
  }
  const isPassedOn =
    ts.isJsxExpression(parent) ||
    ts.isParenthesizedExpression(parent) ||
    ts.isTemplateExpression(parent) ||
    ts.isTemplateSpan(parent) ||
    ts.isConditionalExpression(parent) ||
    (ts.isBinaryExpression(parent) && parent.operatorToken.getText() === '&&');
  return isPassedOn ? isClassValue(parent) : isClassAttribute(parent);
}

function listWords(nodes: typeof stringNodes): string[] {
  return [...new Set(nodes.flatMap(node => node.text.match(/\S+/g) ?? []))];
}

/** The classes that the app's source writes directly in className attributes and clsx() calls. */
export const literalClasses = listWords(stringNodes.filter(isClassValue));

/** Every hyphenated word in the app's strings, which includes the classes held in variables. */
export const hyphenatedWords = listWords(stringNodes).filter(word =>
  word.includes('-'),
);

/** The components that receive a className, each with the module from which it is imported. */
export const styledComponents = sourceNodes
  .filter(isClassAttribute)
  .map(attribute => {
    const sourceFile = attribute.getSourceFile();
    const tagName = attribute.parent.parent.tagName.getText();
    const importedName = new RegExp(`\\b${tagName.split('.')[0]}\\b`);
    const moduleName = sourceFile.statements
      .filter(ts.isImportDeclaration)
      .find(({importClause}) =>
        importedName.test(importClause?.getText() ?? ''),
      )
      ?.moduleSpecifier.getText()
      .slice(1, -1);
    return {fileName: sourceFile.fileName, tagName, moduleName};
  });
