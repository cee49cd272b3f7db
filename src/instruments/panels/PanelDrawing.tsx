import { memo, type ReactElement } from 'react';

import { selectVisibleShapes, type PanelView } from './selectVisibleShapes';
import { PathNode, TextNode } from './ShapeNodes';
import { getPaintKey } from './shapes';

/** SVG content in deck coordinates, for every placement that overlaps `visibleRect`. */
export const PanelDrawing = memo(function PanelDrawing(view: PanelView): ReactElement {
  return (
    <>
      {selectVisibleShapes(view).map((shape) =>
        'path' in shape ? (
          <PathNode key={getPaintKey(shape)} {...shape} />
        ) : (
          <TextNode key={`${shape.layer} ${shape.x} ${shape.y} ${shape.text}`} {...shape} />
        ),
      )}
    </>
  );
});
