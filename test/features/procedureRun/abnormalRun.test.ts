import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { contentManifest } from '../../../src/content/manifest.generated';
import {
  flushAsyncWork,
  getTickedChallenges,
  press,
  pressCheck,
  relaunchApp,
} from '../../fixtures/appDriver';
import { openAbnormalWith } from '../../fixtures/runDriver';
import { createCondition, createItem } from '../../fixtures/testContent';

const BRANCHED_STEPS = [createItem('alpha'), createCondition('fire', [createItem('bravo')], [])];

describe('an abnormal procedure', () => {
  it('opens with its condition, its objective and the disclaimer', async () => {
    const { condition, objective } = contentManifest.procedureLoaders['apu-fire']();
    await openAbnormalWith();
    for (const text of [condition, objective, /^Study and simulator use only/])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('marks its memory items', async () => {
    await openAbnormalWith([createItem('alpha', { isMemoryItem: true }), createItem('bravo')]);
    expect(screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel)).toEqual([
      'Alpha, SET, memory item',
      'Bravo, SET',
    ]);
  });

  it('starts over with Run again', async () => {
    await openAbnormalWith();
    await pressCheck(3);
    await press('Run again');
    expect(getTickedChallenges()).toEqual([]);
  });

  it('opens a linked procedure', async () => {
    await openAbnormalWith([
      createItem('alpha'),
      { type: 'link', id: 'next', procedureId: 'evacuation', text: 'If needed' },
    ]);
    await press(/, If needed$/);
    expect(screen.getByRole('heading', { name: /evacuation$/i })).toBeOnTheScreen();
  });
});

describe('a condition', () => {
  it('blocks Complete until it is answered', async () => {
    await openAbnormalWith(BRANCHED_STEPS);
    await pressCheck(1);
    expect(screen.getByLabelText('Decide')).toBeDisabled();
    await press('No to fire');
    expect(screen.getByText('Complete')).toBeOnTheScreen();
  });

  it('adds the items of the chosen branch', async () => {
    await openAbnormalWith(BRANCHED_STEPS);
    expect(screen.queryByText('Bravo')).not.toBeOnTheScreen();
    await press('Check', 'Yes to fire');
    expect(screen.getByText('Why bravo.')).toBeOnTheScreen();
  });

  it('keeps its answer across a restart', async () => {
    const app = await openAbnormalWith(BRANCHED_STEPS);
    await press('Check', 'Yes to fire');
    await relaunchApp(app);
    await press(/^RESUME: APU fire/);
    expect(screen.getByLabelText('Yes to fire')).toBeChecked();
  });
});

describe('a countdown', () => {
  const TIMED_STEPS = [createItem('alpha'), createItem('agent', { timerSeconds: 10 })];

  it('starts when the step before it is completed', async () => {
    const { services } = await openAbnormalWith(TIMED_STEPS);
    services.advanceClock(60_000);
    await pressCheck(1);
    services.advanceClock(4000);
    expect(await screen.findByLabelText('Restart timer, 0:06')).toBeOnTheScreen();
  });

  it('signals its end with a haptic', async () => {
    const { services } = await openAbnormalWith(TIMED_STEPS);
    await pressCheck(1);
    services.advanceClock(10_000);
    await screen.findByLabelText('Restart timer, NOW');
    expect(services.haptics.play).toHaveBeenLastCalledWith('alert');
  });

  it('waits for Start when the run is resumed', async () => {
    const app = await openAbnormalWith(TIMED_STEPS);
    await pressCheck(1);
    await relaunchApp(app);
    await press(/^RESUME/, 'Start timer, 0:10');
    expect(screen.getByLabelText('Restart timer, 0:10')).toBeOnTheScreen();
  });
});

describe('recall mode', () => {
  async function openInRecallMode() {
    await openAbnormalWith();
    await press('Run options', /^Recall mode/, 'Close');
  }

  it('hides the responses and the explanation', async () => {
    await openInRecallMode();
    expect(screen.queryByText(/^(SET|Why alpha\.)$/)).not.toBeOnTheScreen();
  });

  it('reveals one response at the first tap without ticking it', async () => {
    await openInRecallMode();
    await press('Alpha, response hidden');
    expect(screen.getByLabelText('Alpha, SET')).not.toBeChecked();
    expect(screen.getByLabelText('Bravo, response hidden')).toBeOnTheScreen();
  });

  it('hides the responses again after a reset', async () => {
    await openInRecallMode();
    await press('Reveal', 'Check', 'Reset', 'Reset run');
    expect(screen.getByLabelText('Alpha, response hidden')).toBeOnTheScreen();
  });
});

describe('an abnormal procedure in a short window', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...initialWindow, height: 568 } }));
  afterEach(() => flushAsyncWork(() => Dimensions.set({ window: initialWindow })));

  it('names its first item beside Check until the run starts', async () => {
    await openAbnormalWith();
    expect(screen.getByText('First: Alpha')).toBeOnTheScreen();
    await pressCheck(1);
    expect(screen.queryByText(/^First:/)).not.toBeOnTheScreen();
  });
});
