import { renderDrawing } from './renderDrawing';
import { FlightControlsPage } from '../../../../src/instruments/displays/ecam/flightControls/FlightControlsPage';
import { Spoilers } from '../../../../src/instruments/displays/ecam/indicators/Spoilers';
import {
  ALL_HYDRAULICS,
  FLIGHT_CONTROLS_CHECK,
} from '../../../../src/instruments/displays/ecam/situations/flightControls';

describe('FlightControlsPage', () => {
  it.each([
    ['G', ['1', '5']],
    ['Y', ['2', '4']],
    ['B', ['3']],
  ])('numbers the spoilers that are lost with system %s', async (letter, expectedNumbers) => {
    const spoilers = await renderDrawing(
      <Spoilers y={0} extendedSpoilers={[[], []]} hydraulics={{ ...ALL_HYDRAULICS, [letter]: false }} />,
    );

    const amberNumbers = ['1', '2', '3', '4', '5'].filter((text) =>
      spoilers.getTextColors(text).includes('amber'),
    );
    expect(amberNumbers).toEqual(expectedNumbers);
  });

  it.each([
    [{ G: false, B: false, Y: true }, 'green'],
    [{ G: false, B: true, Y: false }, 'amber'],
  ])('shows the pitch trim with hydraulics %j in %s', async (hydraulics, expectedColor) => {
    const page = await renderDrawing(
      <FlightControlsPage {...FLIGHT_CONTROLS_CHECK} hydraulics={hydraulics} />,
    );

    expect(page.getTextColors('UP')).toEqual([expectedColor]);
  });
});
