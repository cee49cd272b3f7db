import {
  findAndroidAutolinkingErrors,
  findAppleAutolinkingErrors,
} from '../../../scripts/native/checks/findAutolinkingErrors';

const appleModule = {
  name: 'example',
  swiftFiles: [{ path: 'ExampleModule.swift', text: 'public class ExampleModule: Module {}' }],
  hasAndroidProject: false,
};
const androidModule = { name: 'example', swiftFiles: [], hasAndroidProject: true };

describe('findAppleAutolinkingErrors', () => {
  it('accepts a linked module', () => {
    expect(
      findAppleAutolinkingErrors(appleModule, [{ name: 'example', classNames: ['ExampleModule'] }]),
    ).toEqual([]);
  });

  it('ignores a module without Swift files', () => {
    expect(findAppleAutolinkingErrors(androidModule, [])).toEqual([]);
  });

  it('reports a module that is not linked', () => {
    expect(findAppleAutolinkingErrors(appleModule, [])).toEqual([
      'Local module "example" is not autolinked on iOS',
    ]);
  });

  it('reports a linked module that registers no class', () => {
    expect(findAppleAutolinkingErrors(appleModule, [{ name: 'example', classNames: [] }])).toEqual([
      'Local module "example" is not autolinked on iOS',
    ]);
  });

  it('reports a registered class that is not declared', () => {
    expect(findAppleAutolinkingErrors(appleModule, [{ name: 'example', classNames: ['Example'] }])).toEqual([
      'Local module "example" registers class "Example", which no Swift file declares',
    ]);
  });
});

describe('findAndroidAutolinkingErrors', () => {
  it('accepts a linked module', () => {
    expect(findAndroidAutolinkingErrors(androidModule, ['example'])).toEqual([]);
  });

  it('ignores a module without an Android project', () => {
    expect(findAndroidAutolinkingErrors(appleModule, [])).toEqual([]);
  });

  it('reports a module that is not linked', () => {
    expect(findAndroidAutolinkingErrors(androidModule, [])).toEqual([
      'Local module "example" is not autolinked on Android',
    ]);
  });
});
