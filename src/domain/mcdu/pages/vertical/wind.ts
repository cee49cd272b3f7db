import type { FlightStage } from '../../../performance/performanceModel';
import type { WindLevel } from '../../../performance/wind';
import { createWindLevelFormat } from '../../entries/weatherFormats';
import { isPhaseAfter, type FlightPhase } from '../../flight';
import { PHASE_STAGES } from '../../forecast';
import {
  createEntryField,
  createPagePrompt,
  createReturnPrompt,
  createSubpagePrompt,
  createTitle,
} from '../../page/fields';
import { placeFields, type Field, type PageContext, type PageView, type Update } from '../../page/pageView';
import { large } from '../../page/text';
import { getTransitionAltitudeFt } from '../../page/transitionAltitude';
import { updatePlan } from '../../page/updates';
import type { McduPageId } from '../../state';

interface WindPage {
  id: McduPageId;
  name: string;
  levelCount: number;
  lastPhase: FlightPhase;
  previousStage?: FlightStage;
  nextStage?: FlightStage;
}

const WIND_PAGES: Record<FlightStage, WindPage> = {
  climb: { id: 'climbWind', name: 'CLIMB WIND', levelCount: 5, lastPhase: 'climb', nextStage: 'cruise' },
  cruise: {
    id: 'cruiseWind',
    name: 'CRZ WIND',
    levelCount: 4,
    lastPhase: 'cruise',
    previousStage: 'climb',
    nextStage: 'descent',
  },
  descent: {
    id: 'descentWind',
    name: 'DESCENT WIND',
    levelCount: 5,
    lastPhase: 'goAround',
    previousStage: 'cruise',
  },
};

/** Opens the wind page of the current phase. */
export function createWindPrompt(context: PageContext, value: string): Field {
  const stage = context.phase === 'goAround' ? 'descent' : PHASE_STAGES[context.phase];
  return createSubpagePrompt(context, WIND_PAGES[stage].id, value);
}

/** Climb winds ascend, and the others descend. A level replaces another at the same altitude. */
function createLevelFields(context: PageContext, stage: FlightStage): Field[] {
  const { plan, route, model } = context;
  const levels = plan.winds[stage];
  const format = createWindLevelFormat(
    model,
    route ? getTransitionAltitudeFt(plan, route, stage === 'climb') : 0,
  );

  function replaceLevel(oldLevel: WindLevel | undefined, newLevel: WindLevel | undefined): Update {
    const keptLevels = levels.filter(
      (level) => level !== oldLevel && level.altitudeFt !== newLevel?.altitudeFt,
    );
    const sortedLevels = [...keptLevels, ...(newLevel ? [newLevel] : [])].sort(
      (a, b) => a.altitudeFt - b.altitudeFt,
    );
    return updatePlan(context, { winds: { ...plan.winds, [stage]: sortedLevels }, tripWindKt: undefined });
  }

  return [...(stage === 'climb' ? levels : [...levels].reverse()), undefined]
    .slice(0, WIND_PAGES[stage].levelCount)
    .map((level, index) =>
      createEntryField(format, level, (entry) => replaceLevel(level, entry), {
        label: index === 0 ? 'TRU WIND/ALT' : undefined,
        fallback: large('cyan', '[ ]°/[ ]/[   ]'),
      }),
    );
}

export function createWindPage(context: PageContext, stage: FlightStage): PageView {
  const { name, previousStage, nextStage } = WIND_PAGES[stage];
  const createStagePrompt = (otherStage: FlightStage | undefined, label: string): Field | undefined =>
    otherStage && !isPhaseAfter(context.phase, WIND_PAGES[otherStage].lastPhase)
      ? createPagePrompt(context, WIND_PAGES[otherStage].id, 'PHASE>', label)
      : undefined;
  return {
    title: createTitle(context, name),
    fields: {
      ...placeFields('L', 1, createLevelFields(context, stage)),
      L6: createReturnPrompt(context),
      R4: createStagePrompt(previousStage, 'PREV '),
      R5: createStagePrompt(nextStage, 'NEXT '),
    },
  };
}
