import { createPagePrompt } from '../../page/fields';
import { formatLatitude, formatLongitude, formatPosition } from '../../page/formatValue';
import { placeCells, requireRoute, type Field, type PageContext, type PageView } from '../../page/pageView';
import { large, small } from '../../page/text';
import { updateFlight, updatePage } from '../../page/updates';

function createAlignPrompt(context: PageContext): Field {
  if (!context.page.isConfirming) {
    return {
      value: large('cyan', 'ALIGN ON REF→'),
      onPress: () => updatePage(context, { isConfirming: true }),
    };
  }
  return {
    value: large('amber', 'CONFIRM ALIGN*'),
    onPress: () => updateFlight(context, { isIrsAligned: true }),
  };
}

export function createIrsInitPage(context: PageContext): PageView {
  const { isIrsAligned } = context.flight;
  const { origin } = requireRoute(context);
  const { position } = origin;
  const status = isIrsAligned ? 'ALIGNED ON REF' : 'ALIGNING';
  const irsPosition = isIrsAligned ? small('green', formatPosition(position)) : '--°--.--/---°--.--';
  return {
    title: 'IRS INIT',
    fields: {
      L1: { label: 'LAT', value: small('green', formatLatitude(position)) },
      R1: { label: 'LONG', value: small('green', formatLongitude(position)) },
      L2: { label: 'LAT', value: large('green', formatLatitude(position)) },
      R2: { label: 'LONG', value: large('green', formatLongitude(position)) },
      L6: createPagePrompt(context, 'initA', '<RETURN'),
      R6: isIrsAligned ? undefined : createAlignPrompt(context),
    },
    cells: [
      ...placeCells(1, 'center', 'REFERENCE', large('green', origin.ident)),
      ...placeCells(2, 'center', 'GPS POSITION'),
      ...[1, 2, 3].flatMap((number) =>
        placeCells(number + 2, 'center', `IRS${number} ${status}`, irsPosition),
      ),
    ],
  };
}
