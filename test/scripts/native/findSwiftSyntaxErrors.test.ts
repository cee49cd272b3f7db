import { findSwiftSyntaxErrors } from '../../../scripts/native/checks/findSwiftSyntaxErrors';

const path = 'Example.swift';

describe('findSwiftSyntaxErrors', () => {
  it('accepts valid Swift', () => {
    expect(findSwiftSyntaxErrors({ path, text: 'class Example {\n  func run() { print("") }\n}\n' })).toEqual(
      [],
    );
  });

  it('reports the line of an unexpected token', () => {
    expect(findSwiftSyntaxErrors({ path, text: 'import Foundation\nlet count = = 1\n' })).toEqual([
      'Swift syntax error at Example.swift:2',
    ]);
  });

  it.each([
    ['brace', 'class Example {\n  func run() {}\n'],
    ['parenthesis', 'func run(path: String {}\n'],
    ['quotation mark', 'let name = "example\n'],
  ])('reports a missing closing %s', (_token, text) => {
    expect(findSwiftSyntaxErrors({ path, text })).not.toEqual([]);
  });
});
