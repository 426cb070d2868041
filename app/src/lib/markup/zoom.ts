export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Points and offsets count from the middle of the screen. */
interface Zoom extends Point {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** Scales by `factor` and carries what was under `from` to `to`, keeping the picture on screen. */
export function zoomed(
  zoom: Zoom,
  { factor, from, to }: { factor: number; from: Point; to: Point },
  screen: Size,
  aspectRatio: number,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const width = Math.min(screen.width, screen.height * aspectRatio);
  const along = (axis: keyof Point, picture: number, room: number) => {
    const slack = Math.max(0, (picture * scale - room) / 2);
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -slack, slack);
  };
  return {
    scale,
    x: along('x', width, screen.width),
    y: along('y', width / aspectRatio, screen.height),
  };
}
