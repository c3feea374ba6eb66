import { LOOKS, PAPER } from '../../pages/theme';

export interface Size {
  width: number;
  height: number;
}

/** In the photo's own pixels. */
export type Point = readonly [x: number, y: number];

export const TOOLS = { arrow: 'Arrow', ring: 'Ring', pen: 'Pen', text: 'Text' };

export type Tool = keyof typeof TOOLS;

export interface Mark {
  tool: Tool;
  /** Where the finger went. */
  points: readonly Point[];
  text?: string;
}

/** One layer of a mark, which the screen and the saved copy both draw. */
export type Shape = { colour: string; lineWidth: number } & (
  | { path: string }
  | { text: string; x: number; y: number; fontSize: number; filled: boolean }
);

/** The width of a broad letter in a bold face, in ems. */
const LETTER_EMS = 0.72;

const within = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

function pathOf({ tool, points }: Mark, unit: number): string {
  const [[x1, y1] = [0, 0]] = points;
  const [x2, y2] = points.at(-1) ?? [x1, y1];
  if (tool === 'pen') {
    return `M${x1} ${y1} L${points.map(point => point.join(' ')).join(' L')}`;
  }
  if (tool === 'ring') {
    // A tap rings the spot.
    const [rx = 0, ry = 0] = [x2 - x1, y2 - y1].map(span =>
      Math.max(Math.abs(span) / 2, 6 * unit),
    );
    const half = `a${rx} ${ry} 0 1 0`;
    return `M${(x1 + x2) / 2 - rx} ${(y1 + y2) / 2} ${half} ${2 * rx} 0 ${half} ${-2 * rx} 0`;
  }
  const back = Math.atan2(y1 - y2, x1 - x2);
  const barb = (turn: number) =>
    `${x2 + 6 * unit * Math.cos(back + turn)} ${y2 + 6 * unit * Math.sin(back + turn)}`;
  return `M${x1} ${y1} L${x2} ${y2} M${barb(0.5)} L${x2} ${y2} L${barb(-0.5)}`;
}

/** Centred on the spot, and moved or shrunk to stay on the photo. */
function lettering({ text = '', points }: Mark, size: Size, unit: number) {
  const [x, y] = points.at(-1) ?? [0, 0];
  const ems = text.length * LETTER_EMS;
  const fontSize = Math.min(7 * unit, size.width / ems);
  const half = (fontSize * ems) / 2;
  return {
    text,
    fontSize,
    x: within(x, half, size.width - half),
    y: within(y, fontSize, size.height - fontSize / 3),
  };
}

/** Red on a white edge, which shows on any photo, and in black and white. */
export function shapesOf(marks: readonly Mark[], size: Size): Shape[] {
  const unit = Math.max(size.width, size.height) / 140;
  const edge = { colour: PAPER.paper, lineWidth: 1.8 * unit };
  const ink = { colour: LOOKS.light.colours.fail, lineWidth: unit };
  return marks.flatMap((mark): Shape[] => {
    if (mark.tool !== 'text') {
      const path = pathOf(mark, unit);
      return [
        { ...edge, path },
        { ...ink, path },
      ];
    }
    const words = lettering(mark, size, unit);
    return [
      { ...edge, ...words, lineWidth: words.fontSize / 4, filled: false },
      { ...ink, ...words, filled: true },
    ];
  });
}

export interface Drawing extends Size {
  uri: string;
  shapes: readonly Shape[];
}
