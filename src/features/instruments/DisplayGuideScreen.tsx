import { useMemo, useState, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { GuideView } from '../../components/guide/GuideView';
import { DISPLAY_RECT } from '../../domain/content/displayGuide';
import { DISPLAY_COLORS } from '../../instruments/displays/displayDrawing';
import { renderDisplay } from '../../instruments/displays/renderDisplay';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { ChipRow } from '../../ui/ChipRow';
import { Text } from '../../ui/Text';

const MAX_SCALE = 2.5;

function renderBlankDisplay(): ReactElement {
  return <Rect {...DISPLAY_RECT} fill={DISPLAY_COLORS.background} />;
}

export function DisplayGuideScreen({ route: { params } }: ScreenProps<'DisplayGuide'>): ReactElement {
  const { content } = useAppContext();
  const rawGuide = content.getDisplayGuides().find(({ id }) => id === params.displayId);
  if (!rawGuide) throw new Error(`Unknown displayId "${params.displayId}"`);
  const guide = useResolvedContent(rawGuide);

  const initialTargets = guide.callouts.find(({ id }) => id === params.calloutId)?.targets ?? {};
  const [situationId, setSituationId] = useState(Object.keys(initialTargets)[0]);
  const situation = guide.situations.find(({ id }) => id === situationId) ?? guide.situations[0];
  const display = useMemo(
    () => renderDisplay(guide, situation, content.getMcdu),
    [content, guide, situation],
  );
  const callouts = useMemo(
    () =>
      guide.callouts.flatMap(({ targets, ...callout }) => {
        const target = targets[situation.id];
        return target ? { ...callout, target } : [];
      }),
    [guide, situation],
  );
  const situationOptions = guide.situations.map(({ id, label }) => ({ value: id, label }));

  return (
    <GuideView
      contentRef={{ kind: 'display', id: guide.id, itemId: params.calloutId ?? null }}
      title={guide.title}
      drawingLabel={`Drawing of the display. ${situation.description}`}
      drawingRect={DISPLAY_RECT}
      callouts={callouts}
      maxScale={MAX_SCALE}
      render={() => display}
      renderOverview={renderBlankDisplay}
      toolbar={
        situationOptions.length > 1 && (
          <ChipRow
            label="Situation"
            options={situationOptions}
            value={situation.id}
            onChange={setSituationId}
          />
        )
      }
      intro={
        <>
          <Text>{situation.description}</Text>
          <Text color="textSecondary">{guide.summary}</Text>
        </>
      }
    />
  );
}
