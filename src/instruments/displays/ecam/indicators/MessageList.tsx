import type { ReactElement } from 'react';

import { Label } from './Label';
import { Stroke } from './Stroke';
import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import { CHARACTER_WIDTH_RATIO } from '../../DisplayText';

const TEXT_SIZE = 21;
const CELL_WIDTH = TEXT_SIZE * CHARACTER_WIDTH_RATIO;
const LINE_HEIGHT = 26;
const COLUMN_COUNT = 25;

export interface EcamMessage {
  /** Underlined text before `text`, such as the system's name. */
  heading?: string;
  text: string;
  color: DisplayColor;
  /** An action that is still to do, shown in cyan at the end of a dotted leader. */
  action?: string;
}

/** `x` is the left edge and `y` is the first baseline. */
interface MessageListProps extends Point {
  /** Null is a blank line. */
  messages: (EcamMessage | null)[];
}

function getLeaderPath(x: number, y: number, startColumn: number, endColumn: number): string {
  return Array.from(
    { length: endColumn - startColumn },
    (_, index) => `M${x + (startColumn + index + 0.5) * CELL_WIDTH} ${y - 1}h0.5`,
  ).join('');
}

function MessageLine({ x, y, heading, text, color, action }: Point & EcamMessage): ReactElement {
  const textColumn = heading ? heading.length + 1 : 0;
  const textProps = { y, size: TEXT_SIZE, color, anchor: 'start' } as const;
  return (
    <>
      {heading && (
        <>
          <Label text={heading} x={x} {...textProps} />
          <Stroke path={`M${x} ${y + 4}h${heading.length * CELL_WIDTH}`} color={color} width={2} />
        </>
      )}
      <Label text={text} x={x + textColumn * CELL_WIDTH} {...textProps} />
      {action && (
        <>
          <Stroke
            path={getLeaderPath(x, y, textColumn + text.length, COLUMN_COUNT - action.length)}
            color="cyan"
          />
          <Label
            text={action}
            x={x + COLUMN_COUNT * CELL_WIDTH}
            y={y}
            size={TEXT_SIZE}
            color="cyan"
            anchor="end"
          />
        </>
      )}
    </>
  );
}

export function MessageList({ x, y, messages }: MessageListProps): ReactElement {
  return (
    <>
      {messages.map(
        (message, index) =>
          message && <MessageLine key={index} x={x} y={y + index * LINE_HEIGHT} {...message} />,
      )}
    </>
  );
}
