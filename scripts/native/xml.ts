import assert from 'node:assert/strict';

import {XMLParser, XMLValidator} from 'fast-xml-parser';

import {readText} from './tools';

/** Attributes are strings, and child elements are arrays. */
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeafNode, isAttribute) => !isAttribute,
});

/** Throws if the file is not well-formed. */
export function readXml<Document>(path: string): Document {
  const text = readText(path);
  const result = XMLValidator.validate(text);
  if (result !== true) {
    assert.fail(`${path}:${result.err.line}: ${result.err.msg}`);
  }
  return parser.parse(text);
}
