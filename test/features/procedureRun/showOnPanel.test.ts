import { screen } from '@testing-library/react-native';

import { press } from '../../fixtures/appDriver';
import { countSvgNodes, layOutDrawings } from '../../fixtures/drawingDriver';
import { openAbnormalWith, openChecklistWith } from '../../fixtures/runDriver';
import { createItem } from '../../fixtures/testContent';

const APU_ITEM = createItem('apu', {
  controls: [
    { controlId: 'apu-master-sw', positionId: 'on' },
    { controlId: 'apu-start', positionId: 'on' },
  ],
});

async function openSheet() {
  await openChecklistWith([APU_ITEM]);
  await press('Show on panel');
  await layOutDrawings();
}

describe('Show on panel', () => {
  it('shows the control in its expected position, and where it is', async () => {
    await openSheet();
    expect(
      screen.getByRole('img', { name: 'APU MASTER SW: ON, highlighted on the APU panel' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('OVERHEAD · APU')).toBeOnTheScreen();
  });

  it('switches between the controls of one item', async () => {
    await openSheet();
    await press('APU START: ON');
    expect(screen.getByRole('img', { name: /^APU START: ON/ })).toBeOnTheScreen();
  });

  it('opens the panel guide at the control', async () => {
    await openSheet();
    await press('Open the panel guide');
    expect(screen.getByRole('heading', { name: 'APU MASTER SW' })).toBeOnTheScreen();
  });

  it('mounts at most 1,000 SVG nodes', async () => {
    await openSheet();
    expect(countSvgNodes()).toBeLessThanOrEqual(1000);
  });

  it('is not offered for an item without a control', async () => {
    await openChecklistWith();
    expect(screen.queryByLabelText('Show on panel')).not.toBeOnTheScreen();
  });

  it('is not offered while recall mode hides the response', async () => {
    await openAbnormalWith([APU_ITEM]);
    await press('Run options', /^Recall mode/, 'Close');
    expect(screen.queryByLabelText('Show on panel')).not.toBeOnTheScreen();
  });
});
