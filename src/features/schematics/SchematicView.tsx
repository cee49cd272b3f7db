import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AssessmentSections } from './AssessmentSections';
import { SchematicPage } from './SchematicPage';
import { ToggleTray } from './ToggleTray';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Tool } from '../../domain/content/tool';
import type { SystemModel } from '../../domain/systems/systemModel';
import {
  SCHEMATIC_RECT,
  type SchematicDrawing,
} from '../../instruments/displays/ecam/schematics/schematicDrawing';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/tokens';

interface SchematicViewProps<Id extends string> {
  tool: Tool;
  model: SystemModel<Id>;
  drawing: SchematicDrawing<Id>;
}

function toggleMember<Id>(ids: ReadonlySet<Id>, id: Id): Set<Id> {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) nextIds.add(id);
  return nextIds;
}

export function SchematicView<Id extends string>({
  tool,
  model,
  drawing,
}: SchematicViewProps<Id>): ReactElement {
  const styles = useStyles();
  const { isLandscape, isShort, isNarrow } = useTheme();
  // A pinned page would leave too few lines of text on a small phone or in a large text size.
  const isPagePinned = isLandscape || !(isShort || isNarrow);
  const [activeIds, setActiveIds] = useState<ReadonlySet<Id>>(new Set());
  const onToggle = useCallback((id: Id) => setActiveIds((ids) => toggleMember(ids, id)), []);
  // The page and the chips answer a tap first. The text follows in a background render.
  const assessedIds = useDeferredValue(activeIds);
  const assessment = useMemo(() => model.assess(assessedIds), [model, assessedIds]);

  const scenarioRow = useMemo(() => {
    const scenarios = [{ title: 'Normal', activeIds: [] }, ...model.scenarios];
    const options = scenarios.map(({ title, activeIds: value }) => ({ label: title, value }));
    const selectedOption = options.find(
      ({ value }) => value.length === assessedIds.size && value.every((id) => assessedIds.has(id)),
    );
    return (
      <ChipRow<readonly Id[] | null>
        label="Scenario"
        options={options}
        value={selectedOption?.value ?? null}
        onChange={(ids) => setActiveIds(new Set(ids))}
      />
    );
  }, [model, assessedIds]);

  const actions = (
    <>
      <IconButton
        icon="rotate-ccw"
        label="Reset"
        disabled={activeIds.size === 0}
        onPress={() => setActiveIds(new Set())}
      />
      <BookmarkButton
        contentRef={{ kind: 'schematic', id: tool.id, itemId: null }}
        contentTitle={tool.title}
      />
    </>
  );

  const page = (
    <View style={styles.page}>
      <SchematicPage drawing={drawing} toggles={model.toggles} activeIds={activeIds} onToggle={onToggle} />
    </View>
  );

  return (
    <Screen header={<ScreenHeader isCompact title={tool.title} actions={actions} />}>
      <View style={styles.container}>
        {isPagePinned && page}
        <View style={layout.fill}>
          <ScrollView contentContainerStyle={styles.text}>
            {!isPagePinned && page}
            {scenarioRow}
            <AssessmentSections
              assessment={assessment}
              articleId={model.articleId}
              assumptions={model.assumptions}
            />
          </ScrollView>
          <ToggleTray toggles={model.toggles} activeIds={activeIds} onToggle={onToggle} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ isLandscape }) => ({
  container: { flex: 1, flexDirection: isLandscape ? 'row' : 'column' },
  page: isLandscape
    ? { flex: 0.85, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm }
    : {
        alignSelf: 'center',
        width: '96%',
        maxWidth: 620,
        aspectRatio: SCHEMATIC_RECT.width / SCHEMATIC_RECT.height,
      },
  text: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingVertical: SPACING.xs },
}));
