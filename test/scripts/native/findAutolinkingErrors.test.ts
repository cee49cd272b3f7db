import { findAutolinkingErrors } from '../../../scripts/native/checks/findAutolinkingErrors';

const swiftFile = { path: 'ExampleModule.swift', text: 'public class ExampleModule: Module {}' };
const kotlinFile = {
  path: 'ExampleModule.kt',
  text: 'package app.example\n\nclass ExampleModule : Module()',
};
const module = { name: 'example', sourceFiles: { ios: [swiftFile], android: [kotlinFile] } };

function link(...classNames) {
  return [{ name: 'example', classNames }];
}

describe.each([
  ['ios', 'ExampleModule'],
  ['android', 'app.example.ExampleModule'],
])('findAutolinkingErrors on %s', (platform, className) => {
  const notLinkedError = `Local module "example" is not autolinked on ${platform}`;

  it('accepts a linked module', () => {
    expect(findAutolinkingErrors(module, platform, link(className))).toEqual([]);
  });

  it('ignores a module without source files for the platform', () => {
    const sourceFiles = { ...module.sourceFiles, [platform]: [] };
    expect(findAutolinkingErrors({ ...module, sourceFiles }, platform, [])).toEqual([]);
  });

  it('reports a module that is not linked', () => {
    expect(findAutolinkingErrors(module, platform, [])).toEqual([notLinkedError]);
  });

  it('reports a linked module that registers no class', () => {
    expect(findAutolinkingErrors(module, platform, link())).toEqual([notLinkedError]);
  });

  it('reports a registered class that is not declared', () => {
    expect(findAutolinkingErrors(module, platform, link('Example'))).toEqual([
      `Local module "example" registers class "Example", which no ${platform} file declares`,
    ]);
  });
});

it('reports a Kotlin class that is declared in another package', () => {
  expect(findAutolinkingErrors(module, 'android', link('app.other.ExampleModule'))).toHaveLength(1);
});
