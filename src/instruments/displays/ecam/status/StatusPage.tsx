import type { ReactElement } from 'react';

import { Heading, Label } from '../indicators/Label';
import { MessageList, type EcamMessage } from '../indicators/MessageList';
import { Stroke } from '../indicators/Stroke';
import { CENTER_X } from '../sides';

export interface StatusPageProps {
  /** Limitations, procedures and information. Null is the blank line between two blocks. */
  messages: (EcamMessage | null)[];
  inoperativeSystems: string[];
}

export function StatusPage({ messages, inoperativeSystems }: StatusPageProps): ReactElement {
  const isNormal = messages.length === 0 && inoperativeSystems.length === 0;
  return (
    <>
      <Heading text="STATUS" x={CENTER_X} y={28} />
      <Stroke path="M374 66V506" color="grey" width={3} />
      {isNormal && <Label text="NORMAL" x={186} y={280} size={22} color="green" />}
      <MessageList x={12} y={90} messages={messages} />
      {inoperativeSystems.length > 0 && <Heading text="INOP SYS" x={486} y={86} size={21} />}
      <MessageList x={398} y={116} messages={inoperativeSystems.map((text) => ({ text, color: 'amber' }))} />
    </>
  );
}
