import { formatPosition } from '../../page/formatValue';
import { placeCells, placeFields, type PageContext, type PageView } from '../../page/pageView';
import { large, small } from '../../page/text';
import { getPresentPosition } from '../../planContext';

export function createPositionMonitorPage(context: PageContext): PageView {
  const { isIrsAligned } = context.flight;
  const position = formatPosition(getPresentPosition(context)).replace(/°/g, '');
  const value = isIrsAligned ? large('green', position) : '----.--/-----.--';
  const mode = small('green', isIrsAligned ? 'NAV 0.0' : ' ALIGN');
  return {
    title: 'POSITION MONITOR',
    fields: {
      ...placeFields(
        'L',
        1,
        ['FMS1', 'FMS2', 'GPIRS', 'MIX IRS'].map((name) => ({ value: small('white', name) })),
      ),
      ...placeFields('R', 1, [{ value }, { value }, { value }, { value }]),
    },
    cells: [
      ...(isIrsAligned ? [2, 3].flatMap((line) => placeCells(line, 6, '3IRS/GPS')) : []),
      ...[1, 2, 3].flatMap((number) => placeCells(5, 8 * number - 8, `  IRS${number}`, mode)),
    ],
  };
}
