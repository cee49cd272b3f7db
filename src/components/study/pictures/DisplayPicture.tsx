import type { ReactElement } from 'react';

import { DISPLAY_RECT } from '../../../domain/content/displayGuide';
import type { QuestionPicture } from '../../../domain/content/question';
import { renderDisplay } from '../../../instruments/displays/renderDisplay';
import { StaticDrawing } from '../../../instruments/viewer/DrawingFrame';
import { Highlight } from '../../../instruments/viewer/Highlight';
import { useAppContext, useResolvedContent } from '../../../state/hooks';

type DisplayPictureProps = Omit<Extract<QuestionPicture, { type: 'display' }>, 'type'>;

export function DisplayPicture({ displayId, situationId, calloutId }: DisplayPictureProps): ReactElement {
  const { content } = useAppContext();
  const guide = content.getDisplayGuides().find(({ id }) => id === displayId);
  const situation = guide?.situations.find(({ id }) => id === situationId);
  if (!guide || !situation)
    throw new Error(`Unknown situationId "${situationId}" of displayId "${displayId}"`);
  const target = guide.callouts.find(({ id }) => id === calloutId)?.targets[situationId];

  return (
    <StaticDrawing
      label={`${guide.title}. ${useResolvedContent(situation.description)}`}
      rect={DISPLAY_RECT}
      style={{ aspectRatio: 1 }}
      render={(_, scale) => (
        <>
          {renderDisplay(guide, situation, content.getMcdu)}
          {target && <Highlight rect={target} scale={scale} />}
        </>
      )}
    />
  );
}
