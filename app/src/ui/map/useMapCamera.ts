import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { panViewport, zoomViewport, type Point, type Viewport } from './projection';

/** In pixels per degree: from the whole world down to about 10 cm per pixel. */
const MIN_SCALE = 1;
const MAX_SCALE = 1_000_000;
/** In world units; about 85° of latitude. */
const MAX_CENTER_Y = 180;

type Camera = Pick<Viewport, 'center' | 'scale'>;

/** Follows `fittedViewport` until the user pans or zooms. */
export function useMapCamera(fittedViewport: Viewport) {
  const [camera, setCamera] = useState<Camera | null>(null);

  function moveCamera(move: (viewport: Viewport) => Viewport): void {
    setCamera((previous) => {
      const { center, scale } = move({ ...fittedViewport, ...previous });
      const y = Math.max(-MAX_CENTER_Y, Math.min(MAX_CENTER_Y, center.y));
      return { center: { x: center.x, y }, scale };
    });
  }

  function zoomCamera(factor: number, focusPx?: Point): void {
    moveCamera((viewport) =>
      zoomViewport(
        viewport,
        Math.max(MIN_SCALE, Math.min(MAX_SCALE, viewport.scale * factor)),
        focusPx ?? { x: viewport.width / 2, y: viewport.height / 2 },
      ),
    );
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      moveCamera((viewport) => panViewport(viewport, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomCamera(scaleChange, { x: focalX, y: focalY }),
    );

  return {
    viewport: { ...fittedViewport, ...camera },
    gesture: Gesture.Simultaneous(pan, pinch),
    isFitted: camera === null,
    zoomCamera,
    resetCamera: () => setCamera(null),
  };
}
