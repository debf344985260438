import { useLayoutEffect, useRef, useState, type MouseEvent } from 'react';
import type { ZoomableImageProps } from './ZoomableImage';

const ZOOM_SCALE = 2.5;

/** A click zooms in on that point. The browser supplies scrolling and pinch zoom. */
export default function ZoomableImage({ uri, alt }: ZoomableImageProps) {
  const viewportRef = useRef<HTMLDivElement>(null);
  const [zoomOffset, setZoomOffset] = useState<ScrollToOptions>();
  const isZoomed = zoomOffset !== undefined;
  const size = `${isZoomed ? ZOOM_SCALE * 100 : 100}%`;
  useLayoutEffect(() => {
    viewportRef.current?.scrollTo(zoomOffset);
  }, [zoomOffset]);

  const toggleZoom = ({
    nativeEvent: { offsetX, offsetY },
  }: MouseEvent): void =>
    setZoomOffset(
      isZoomed
        ? undefined
        : { left: offsetX * (ZOOM_SCALE - 1), top: offsetY * (ZOOM_SCALE - 1) },
    );

  return (
    <div
      ref={viewportRef}
      style={{ flex: 1, position: 'relative', overflow: 'auto' }}
    >
      <button
        type="button"
        aria-label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onClick={toggleZoom}
        style={{
          position: 'absolute',
          width: size,
          height: size,
          padding: 0,
          border: 0,
          outlineOffset: -2,
          background: 'none',
          cursor: isZoomed ? 'zoom-out' : 'zoom-in',
        }}
      >
        <img
          src={uri}
          alt={alt}
          style={{
            display: 'block',
            width: '100%',
            height: '100%',
            objectFit: 'contain',
          }}
        />
      </button>
    </div>
  );
}
