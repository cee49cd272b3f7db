import type { PageContext, PageView } from '../page/pageView';
import { large } from '../page/text';
import { openPage } from '../page/updates';

export function createMcduMenuPage(context: PageContext): PageView {
  return {
    title: 'MCDU MENU',
    fields: { L1: { value: large('green', '<FMGC'), onPress: () => openPage(context, 'aircraftStatus') } },
    scratchpadPrompt: 'SELECT DESIRED SYSTEM',
  };
}
