import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';

const LINK_URL = 'a320-content:article/fuel';

// The library's JavaScript runs unchanged. It requests its native module when it is imported.
const answerLoadRequest = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: answerLoadRequest };
const { NativeHtmlView } = jest.requireActual('../../src/platform/NativeHtmlView');

function getNativeView() {
  return screen.getByLabelText('Fuel');
}

async function renderView(props = {}) {
  await render(<NativeHtmlView html="<p>Text</p>" label="Fuel" onLinkPress={jest.fn()} {...props} />);
}

function emitEvent(handlerName, nativeEvent = {}) {
  const event = { nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false };
  return act(() => getNativeView().props[handlerName](event));
}

function requestLoad(url) {
  return emitEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 });
}

beforeEach(() => jest.clearAllMocks());

describe('NativeHtmlView', () => {
  it('turns scripts off', async () => {
    await renderView();
    expect(getNativeView().props.javaScriptEnabled).toBe(false);
  });

  it('gives the document its anchor as a fragment', async () => {
    await renderView({ initialAnchorId: 'key-figures' });
    expect(getNativeView().props.newSource.baseUrl).toMatch(/\.invalid\/#key-figures$/);
  });

  it('allows the load of its own document', async () => {
    await renderView({ initialAnchorId: 'key-figures' });
    await requestLoad(getNativeView().props.newSource.baseUrl);
    expect(answerLoadRequest).toHaveBeenCalledWith(true, 1);
  });

  it.each([LINK_URL, 'https://example.com/'])(
    'refuses %s and does not pass it to the system',
    async (url) => {
      await renderView();
      await requestLoad(url);
      expect(answerLoadRequest).toHaveBeenCalledWith(false, 1);
      expect(Linking.canOpenURL).not.toHaveBeenCalled();
    },
  );

  it('reports a tapped link', async () => {
    const onLinkPress = jest.fn();
    await renderView({ onLinkPress });
    await requestLoad(LINK_URL);
    await waitFor(() => expect(onLinkPress).toHaveBeenCalledWith(LINK_URL));
  });

  it.each([
    [
      'its process ends',
      Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' }),
    ],
    ['a link has replaced the document with an error', 'onLoadingError'],
  ])('mounts a new native view when %s', async (_, handlerName) => {
    await renderView();
    const firstView = getNativeView();
    await emitEvent(handlerName, { url: LINK_URL });
    expect(getNativeView()).not.toBe(firstView);
  });
});
