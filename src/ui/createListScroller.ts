import type { ComponentRef, Ref } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

type ViewInstance = ComponentRef<typeof View>;
type ScrollViewInstance = ComponentRef<typeof ScrollView>;

export interface ListScroller {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollViewInstance> };
  registerContent: (view: ViewInstance | null) => void;
  registerRow: (rowId: string, view: ViewInstance | null) => void;
  /** A null `rowId` scrolls to the top. */
  revealRow: (rowId: string | null, isAnimated: boolean) => void;
}

interface Span {
  top: number;
  height: number;
}

/** The height below a row that must stay visible, so that the user sees what comes next. */
const LOOKAHEAD_HEIGHT = 64;

/** Returns the offset that shows `row` with some context above it, or undefined if it is already in view. */
export function getRevealOffset(row: Span, viewport: Span): number | undefined {
  const rowBottom = row.top + row.height + LOOKAHEAD_HEIGHT;
  if (row.top >= viewport.top && rowBottom <= viewport.top + viewport.height) return undefined;
  const contextHeight = Math.min(
    viewport.height / 3,
    Math.max(0, viewport.height - row.height - LOOKAHEAD_HEIGHT),
  );
  return Math.max(0, row.top - contextHeight);
}

export function createListScroller(): ListScroller {
  const rows = new Map<string, ViewInstance | null>();
  const viewport: Span = { top: 0, height: 0 };
  let scrollView: ScrollViewInstance | null = null;
  let content: ViewInstance | null = null;
  let lastRowId: string | null = null;

  function revealRow(rowId: string | null, animated: boolean): void {
    lastRowId = rowId;
    if (rowId === null) return scrollView?.scrollTo({ y: 0, animated });
    if (!content || viewport.height === 0) return;
    rows.get(rowId)?.measureLayout(content, (_left, top, _width, height) => {
      const y = getRevealOffset({ top, height }, viewport);
      if (y !== undefined) scrollView?.scrollTo({ y, animated });
    });
  }

  return {
    scrollViewProps: {
      ref: (instance) => void (scrollView = instance),
      onScroll: (event) => void (viewport.top = event.nativeEvent.contentOffset.y),
      // The first layout, a rotation and a change of the footer's height all move the row.
      onLayout({ nativeEvent: { layout } }) {
        if (layout.height === 0 || layout.height === viewport.height) return;
        viewport.height = layout.height;
        if (lastRowId !== null) revealRow(lastRowId, false);
      },
    },
    registerContent: (view) => void (content = view),
    registerRow: (rowId, view) => void rows.set(rowId, view),
    revealRow,
  };
}
