import { act, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { contentManifest } from '../../../src/content/manifest.generated';
import { createFlightDeck } from '../../../src/domain/flightDeck/flightDeck';
import { containsRect, getCenter } from '../../../src/domain/geometry/rect';
import * as DrawingFrameModule from '../../../src/instruments/viewer/DrawingFrame';
import { flushAsyncWork, launchAtHome, press } from '../../fixtures/appDriver';
import { countSvgNodes, getViewBox, layOutDrawings, tapDrawingAt } from '../../fixtures/drawingDriver';

const deck = createFlightDeck(contentManifest.loadPanels());

async function openMap() {
  await launchAtHome();
  await press('Instruments', 'Flight deck map');
  await layOutDrawings();
}

async function waitForCameraMove(action) {
  const initialViewBox = getViewBox();
  await action();
  await waitFor(() => expect(getViewBox()).not.toEqual(initialViewBox));
}

describe('the flight deck map', () => {
  it('opens on the whole deck with a low-detail drawing', async () => {
    await openMap();
    expect(containsRect(getViewBox(), deck.bounds)).toBe(true);
    expect(countSvgNodes()).toBeLessThan(100);
  });

  it('zooms in at the first tap and selects a control at the second', async () => {
    const point = getCenter(deck.getControl('apu-start').rect);
    await openMap();
    await waitForCameraMove(() => tapDrawingAt(point));
    await tapDrawingAt(point);
    expect(screen.getByRole('heading', { name: 'APU START' })).toBeOnTheScreen();
  });

  it('selects a control from the list and moves the camera to it', async () => {
    await openMap();
    await waitForCameraMove(() => press('Choose a control from a list', 'Overhead', 'Fire', 'ENG 2 FIRE'));
    expect(containsRect(getViewBox(), deck.getControl('eng-2-fire').rect)).toBe(true);
  });

  it('mounts at most 1,000 SVG nodes on any area', async () => {
    await openMap();
    for (const area of ['Overhead', 'Glareshield', 'Main panel', 'Pedestal', 'Side console']) {
      await waitForCameraMove(() => press(`Zoom to ${area}`));
      expect(countSvgNodes()).toBeLessThanOrEqual(1000);
    }
  });

  it('does not render during a pinch, and redraws at the new zoom when it ends', async () => {
    const layerSpy = jest.spyOn(DrawingFrameModule, 'DrawingLayer');
    await openMap();
    const initialWidth = getViewBox().width;
    const pinch = createGestureController('drawing-pinch');
    layerSpy.mockClear();

    await act(async () => {
      pinch.begin();
      pinch.activate({ scale: 1, focalX: 187, focalY: 200 });
      for (const scale of [2, 3, 4]) pinch.update({ scale, focalX: 187, focalY: 200 });
    });
    await flushAsyncWork();
    expect(layerSpy).not.toHaveBeenCalled();

    await act(async () => pinch.end({ scale: 4, focalX: 187, focalY: 200 }));
    await waitFor(() => expect(getViewBox().width).toBeCloseTo(initialWidth / 4));
  });
});
