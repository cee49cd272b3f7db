import { findSyntaxErrors } from '../../../scripts/native/checks/findSyntaxErrors';

const path = 'Example.swift';

describe('findSyntaxErrors', () => {
  it('accepts valid Swift', () => {
    expect(findSyntaxErrors({ path, text: 'class Example {\n  func run() { print("") }\n}\n' })).toEqual([]);
  });

  it('accepts valid Kotlin', () => {
    expect(
      findSyntaxErrors({ path: 'Example.kt', text: 'class Example {\n  fun run() = print(1)\n}\n' }),
    ).toEqual([]);
  });

  it('reports invalid Kotlin', () => {
    expect(findSyntaxErrors({ path: 'Example.kt', text: 'class Example {\n  fun run( {}\n' })).not.toEqual(
      [],
    );
  });

  it('reports the line of an unexpected token', () => {
    expect(findSyntaxErrors({ path, text: 'import Foundation\nlet count = = 1\n' })).toEqual([
      'Syntax error at Example.swift:2',
    ]);
  });

  it.each([
    ['brace', 'class Example {\n  func run() {}\n'],
    ['parenthesis', 'func run(path: String {}\n'],
    ['quotation mark', 'let name = "example\n'],
  ])('reports a missing closing %s', (_token, text) => {
    expect(findSyntaxErrors({ path, text })).not.toEqual([]);
  });
});
