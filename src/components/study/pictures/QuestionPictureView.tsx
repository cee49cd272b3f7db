import { memo, type ReactElement } from 'react';

import { DisplayPicture } from './DisplayPicture';
import { McduPicture } from './McduPicture';
import { PanelPicture } from './PanelPicture';
import type { QuestionPicture } from '../../../domain/content/question';
import { SightFramePicture } from '../../sight/SightFramePicture';

/** Memoised, so that an answer does not draw the picture again. */
export const QuestionPictureView = memo(function QuestionPictureView({
  picture,
}: {
  picture: QuestionPicture;
}): ReactElement {
  switch (picture.type) {
    case 'display':
      return <DisplayPicture {...picture} />;
    case 'panel':
      return <PanelPicture {...picture} />;
    case 'mcdu':
      return <McduPicture {...picture} />;
    case 'sight':
      return <SightFramePicture {...picture} />;
  }
});
