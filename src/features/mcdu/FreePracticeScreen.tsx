import { useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { McduLayout } from './McduLayout';
import { useCompanion } from './useCompanion';
import { McduPanel, type McduCompanion } from '../../components/mcdu/McduPanel';
import { FLIGHT_PHASES, type FlightPhase } from '../../domain/mcdu/flight';
import { clearScratchpad } from '../../domain/mcdu/scratchpad';
import { getRowText, type McduScreen } from '../../domain/mcdu/screen';
import type { McduState } from '../../domain/mcdu/state';
import type { KeyHandlers } from '../../instruments/mcdu/Key';
import { useAppContext } from '../../state/hooks';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';
import { useConfirmation } from '../../ui/useConfirmation';

const PHASE_LABELS: Record<FlightPhase, string> = {
  preflight: 'Preflight',
  takeoff: 'Takeoff',
  climb: 'Climb',
  cruise: 'Cruise',
  descent: 'Descent',
  approach: 'Approach',
  goAround: 'Go-around',
};
const PHASE_OPTIONS = FLIGHT_PHASES.map((phase) => ({ value: phase, label: PHASE_LABELS[phase] }));
const NO_KEYS = [] as const;

/** Returns the scratchpad, or the page title while the scratchpad is empty. */
function describeKeyResult(screen: McduScreen): string {
  const scratchpadText = getRowText(screen.at(-1) ?? []).trim();
  return scratchpadText || getRowText(screen[0] ?? []).trim();
}

/** Subscribes to the state itself, so that a key press does not re-render the rest of the screen. */
function LivePanel({
  store,
  companion,
}: {
  store: StoreApi<McduState>;
  companion: McduCompanion;
}): ReactElement {
  const { content, playHaptic } = useAppContext();
  const handlers = useMemo(
    (): KeyHandlers => ({
      onPress(key) {
        playHaptic('tick');
        const { reduceMcdu, renderMcduScreen } = content.getMcdu();
        store.setState((state) => reduceMcdu(state, key));
        AccessibilityInfo.announceForAccessibility(describeKeyResult(renderMcduScreen(store.getState())));
      },
      onClear: () => store.setState(clearScratchpad),
    }),
    [content, playHaptic, store],
  );
  return (
    <McduPanel state={useStore(store)} companion={companion} highlightedKeys={NO_KEYS} handlers={handlers} />
  );
}

export function FreePracticeScreen(): ReactElement {
  const mcdu = useAppContext().content.getMcdu();
  const [store] = useState(() => createStore(() => mcdu.createMcduState('preflightEmpty')));
  const phase = useStore(store, (state) => state.flight.phase);
  const { companion, companionButtons } = useCompanion(true);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function requestReset(): void {
    requestConfirmation({
      title: 'Reset the MCDU?',
      message: 'Your entries are cleared and the unit returns to an empty preflight.',
      confirmLabel: 'Reset unit',
      onConfirm: () => store.setState(store.getInitialState()),
    });
  }

  const actions = (
    <>
      {companionButtons}
      <IconButton icon="rotate-ccw" label="Reset" onPress={requestReset} />
    </>
  );

  return (
    <McduLayout title="Free practice" actions={actions}>
      <ChipRow
        label="Flight phase"
        options={PHASE_OPTIONS}
        value={phase}
        onChange={(nextPhase) => store.setState((state) => mcdu.moveToPhase(state, nextPhase))}
      />
      <LivePanel store={store} companion={companion} />
      {confirmationDialog}
    </McduLayout>
  );
}
