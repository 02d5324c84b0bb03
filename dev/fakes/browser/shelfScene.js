import { useEffect, useRef } from 'react';
import { drawShelf, SCENE_HEIGHT, SCENE_WIDTH } from './drawShelf';

const JPEG_QUALITY = 0.8;

export function createJpeg(sceneIndex) {
  const canvas = new OffscreenCanvas(SCENE_WIDTH, SCENE_HEIGHT);
  drawShelf(canvas, sceneIndex);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export function Viewfinder({ sceneIndex, isTorchOn }) {
  const canvasRef = useRef(null);
  useEffect(() => drawShelf(canvasRef.current, sceneIndex), [sceneIndex]);

  return (
    <canvas
      ref={canvasRef}
      width={SCENE_WIDTH}
      height={SCENE_HEIGHT}
      style={isTorchOn ? TORCH_STYLE : CANVAS_STYLE}
    />
  );
}

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const TORCH_STYLE = { ...CANVAS_STYLE, filter: 'brightness(1.3)' };
