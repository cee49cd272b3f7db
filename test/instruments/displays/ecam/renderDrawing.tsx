import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { processColor } from 'react-native';
import Svg from 'react-native-svg';

import { DISPLAY_COLORS } from '../../../../src/instruments/displays/displayDrawing';

interface HostNode {
  type: string;
  props: { content?: string; d?: string; fill?: Brush; stroke?: Brush };
  children: HostNode[] | null;
}

type Brush = { payload: unknown } | null;

export interface RenderedDrawing {
  nodeCount: number;
  paths: { commands: string; color?: string }[];
  /** Returns the colour name of each occurrence of `text`, in drawing order. */
  getTextColors: (text: string) => (string | undefined)[];
}

function flattenNodes(node: HostNode): HostNode[] {
  return [node, ...(node.children ?? []).flatMap(flattenNodes)];
}

function getColorName(brush?: Brush): string | undefined {
  return Object.entries(DISPLAY_COLORS).find(([, color]) => processColor(color) === brush?.payload)?.[0];
}

export async function renderDrawing(drawing: ReactElement): Promise<RenderedDrawing> {
  const view = await render(<Svg>{drawing}</Svg>);
  const nodes = flattenNodes(view.toJSON() as unknown as HostNode);
  await view.unmount();

  return {
    nodeCount: nodes.length,
    paths: nodes
      .filter(({ type }) => type === 'RNSVGPath')
      .map(({ props }) => ({ commands: props.d ?? '', color: getColorName(props.stroke) })),
    // DisplayText draws no spaces.
    getTextColors: (text) =>
      nodes
        .filter(
          ({ type, children }) =>
            type === 'RNSVGText' && children?.[0]?.props.content === text.replaceAll(' ', ''),
        )
        .map(({ props }) => getColorName(props.fill)),
  };
}
