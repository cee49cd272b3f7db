import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScanPathDrawing } from './ScanPathDrawing';
import { DebriefButtons } from '../../components/DebriefButtons';
import { PracticeStats } from '../../components/PracticeStats';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import { getQualifiedTitle, type Procedure } from '../../domain/content/procedure';
import { formatAction } from '../../domain/flightDeck/controlPositions';
import { countPracticeTasks, type FlowPractice } from '../../domain/practice/flowPractice';
import { useAppContext } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { ListCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface DebriefProps {
  procedure: Procedure;
  practice: FlowPractice;
  durationMs: number;
  onRestart: () => void;
}

export function Debrief({ procedure, practice, durationMs, onRestart }: DebriefProps): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const openContent = useOpenContent();
  const { errors } = practice;
  useAnnouncement(`Complete. Errors: ${errors.length}`);

  const footer = (
    <BottomBar>
      <DebriefButtons onRestart={onRestart} />
    </BottomBar>
  );

  return (
    <Screen
      header={<ScreenHeader title="Debrief" breadcrumb={getQualifiedTitle(procedure)} />}
      footer={footer}
    >
      <ScreenScrollView>
        <PracticeStats
          durationMs={durationMs}
          stepCount={countPracticeTasks(practice).totalCount}
          errorCount={errors.length}
        />
        <ScanPathDrawing practice={practice} />
        <View style={layout.wrappingRow}>
          <Chip icon="circle" label="Start" color="success" />
          <Chip icon="spline" label="Scan path" color="accent" />
          {errors.length > 0 && <Chip icon="x" label="Error" color="warning" />}
        </View>
        {errors.length > 0 && (
          <>
            <SectionTitle title="To review" />
            <ListCard>
              {errors.map(({ expectedAction, actualAction }, index) => {
                const { panel, control } = deck.getControl(expectedAction.controlId);
                return (
                  <ListRow
                    key={index}
                    title={formatAction(deck, expectedAction)}
                    description={
                      actualAction ? `You chose ${formatAction(deck, actualAction)}` : 'You asked for a hint'
                    }
                    onPress={() => openContent({ kind: 'panel', id: panel.id, itemId: control.id })}
                  />
                );
              })}
            </ListCard>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
