interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the picture's centre from the viewport's. */
export type Zoom = Record<"scale" | "x" | "y", number>;

export interface ZoomLayout {
  /** Only its aspect ratio matters: at scale 1 the picture is fitted into the viewport. */
  picture: Size;
  viewport: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset, so that no edge of the picture moves away from the viewport's. */
export function clampOffset({ scale, x, y }: Zoom, { picture, viewport }: ZoomLayout): Zoom {
  "worklet";
  const fitScale = Math.min(viewport.width / picture.width, viewport.height / picture.height);
  const maxX = Math.max(0, (picture.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (picture.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns `zoom` at `scale`, with the same part of the picture at the viewport's `focalPoint`. */
export function calculateZoom(
  zoom: Zoom,
  scale: number,
  focalPoint: { x: number; y: number },
  layout: ZoomLayout,
): Zoom {
  "worklet";
  const scaleRatio = scale / zoom.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  const x = focalX - (focalX - zoom.x) * scaleRatio;
  const y = focalY - (focalY - zoom.y) * scaleRatio;
  return clampOffset({ scale, x, y }, layout);
}
