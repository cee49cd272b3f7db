import type { ContentKind } from '../domain/content/contentRef';
import type { IconName } from '../ui/Icon';

export const CONTENT_KIND_LABELS: Record<ContentKind, { icon: IconName; label: string }> = {
  normal: { icon: 'list-checks', label: 'NORMAL' },
  abnormal: { icon: 'triangle-alert', label: 'ABNORMAL' },
  panel: { icon: 'toggle-right', label: 'PANEL' },
  display: { icon: 'gauge', label: 'DISPLAY' },
  walkthrough: { icon: 'keyboard', label: 'MCDU' },
  approach: { icon: 'plane-landing', label: 'APPROACH' },
  sight: { icon: 'eye', label: 'SIGHT PICTURE' },
  limit: { icon: 'weight', label: 'LIMIT' },
  article: { icon: 'book-open', label: 'ARTICLE' },
  glossary: { icon: 'book-a', label: 'GLOSSARY' },
  schematic: { icon: 'workflow', label: 'SCHEMATIC' },
  calculator: { icon: 'calculator', label: 'CALCULATOR' },
};
