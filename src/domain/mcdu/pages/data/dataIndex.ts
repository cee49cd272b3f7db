import { createPagePrompt } from '../../page/fields';
import type { PageContext, PageView } from '../../page/pageView';

export function createDataIndexPage(context: PageContext): PageView {
  return {
    title: 'DATA INDEX',
    fields: {
      L1: createPagePrompt(context, 'positionMonitor', '<MONITOR', ' POSITION'),
      L4: createPagePrompt(context, 'aircraftStatus', '<A/C STATUS'),
      L5: createPagePrompt(context, 'closestAirports', '<AIRPORTS', ' CLOSEST'),
    },
  };
}
