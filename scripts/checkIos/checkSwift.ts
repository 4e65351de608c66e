import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import path from 'node:path';
import {listFiles, readTextFile} from './files';
import {APP_TARGET, WIDGET_TARGET} from './xcodeProject';

const MODULE_DIRECTORY = 'modules/rhumb-native/ios';
const PROTOCOL_DIRECTORY = 'modules/rhumb-native/nitrogen/generated/ios/swift';

registerDynamicLanguage({swift});

function listSwiftFiles(rootDirectory: string, directory: string): string[] {
  return listFiles(path.join(rootDirectory, directory)).filter(file =>
    file.endsWith('.swift'),
  );
}

function parseSwiftFile(file: string): SgNode {
  return parse('swift', readTextFile(file)).root();
}

/** The parser marks unexpected text as an ERROR node, and a missing token as an empty leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

/** Parses the Swift that is not generated. It checks no types. */
export function checkSwiftSyntax(rootDirectory: string): string[] {
  return [`ios/${APP_TARGET}`, `ios/${WIDGET_TARGET}`, MODULE_DIRECTORY]
    .flatMap(directory => listSwiftFiles(rootDirectory, directory))
    .flatMap(file =>
      findInvalidNodes(parseSwiftFile(file)).map(
        node =>
          `${path.relative(rootDirectory, file)}:${node.range().start.line + 1}: syntax error`,
      ),
    );
}

/** Drops what does not affect conformance: the body, closure parameter names, whitespace and a `Void` result. */
function normalizeSignature(declaration: SgNode): string {
  return declaration
    .text()
    .replace(/\{.*/s, '')
    .replace(/\b_ \w+:|\s/g, '')
    .replace(/->Void$/, '');
}

function findDeclarations(file: string, kind: string): SgNode[] {
  return parseSwiftFile(file).findAll({rule: {kind}});
}

/** Checks that HybridNAME.swift declares each method of the generated HybridNAMESpec.swift. */
export function checkSwiftConformance(rootDirectory: string): string[] {
  const moduleFiles = listSwiftFiles(rootDirectory, MODULE_DIRECTORY);
  return listSwiftFiles(rootDirectory, PROTOCOL_DIRECTORY)
    .filter(file => file.endsWith('Spec.swift'))
    .flatMap(protocolFile => {
      const fileName = `${path.basename(protocolFile, 'Spec.swift')}.swift`;
      const signatures = moduleFiles
        .filter(file => path.basename(file) === fileName)
        .flatMap(file => findDeclarations(file, 'function_declaration'))
        .map(normalizeSignature);
      return findDeclarations(protocolFile, 'protocol_function_declaration')
        .filter(method => !signatures.includes(normalizeSignature(method)))
        .map(method => `${fileName} must declare ${method.text()}`);
    });
}
