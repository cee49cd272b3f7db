import { runCheck } from '../../../scripts/native/runCheck';

describe('runCheck', () => {
  it('passes a check without errors', async () => {
    expect(await runCheck('Example', () => [], jest.fn())).toBe(true);
  });

  it('fails a check with an error', async () => {
    expect(await runCheck('Example', () => ['Invalid value'], jest.fn())).toBe(false);
  });

  it('fails a check that throws', async () => {
    expect(await runCheck('Example', () => Promise.reject(new Error('Export failed')), jest.fn())).toBe(
      false,
    );
  });

  it('prints each error below the result line', async () => {
    const lines: string[] = [];

    await runCheck(
      'Example',
      () => ['Invalid value'],
      (line) => lines.push(line),
    );

    expect(lines).toEqual(['FAIL Example', '     Invalid value']);
  });
});
