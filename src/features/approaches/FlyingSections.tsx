import type { ReactElement } from 'react';

import { FmaSequence } from './FmaSequence';
import { TextList } from './TextList';
import { useOpenProcedure } from '../../components/useOpenProcedure';
import type { Approach } from '../../domain/content/approach';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

const SPEAKER_NAMES = { PF: 'PF', PM: 'PM', AUTO: 'Aircraft' };

export function FlyingSections({ approach }: { approach: Approach }): ReactElement {
  const openProcedure = useOpenProcedure();
  const { drawing, fmaSequence, callouts, visualReferences, goAroundCriteria, commonErrors } = approach;
  return (
    <>
      <TextList title="Configuration points" items={drawing.points} />
      <FmaSequence states={fmaSequence} />
      <TextList
        title="Callouts"
        icon="message-square"
        items={callouts.map(({ when, who, words }) => ({
          label: `${SPEAKER_NAMES[who]}: “${words}”`,
          text: when,
        }))}
      />
      <TextList title="Visual references" icon="eye" items={visualReferences.map((text) => ({ text }))} />
      <TextList
        title="Go around if"
        icon="plane-takeoff"
        items={goAroundCriteria.map((text) => ({ text }))}
      />
      <ListCard>
        <ListRow
          icon="corner-down-right"
          color="accent"
          title="Go-around procedure"
          onPress={() => openProcedure('go-around')}
        />
      </ListCard>
      <TextList
        title="Common errors"
        icon="circle-x"
        iconColor="warning"
        items={commonErrors.map(({ error, correction }) => ({ label: error, text: correction }))}
      />
    </>
  );
}
