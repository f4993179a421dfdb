import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useState, type RefCallback } from 'react';
import { boundsOf, maxZoom, minZoom, type Viewport } from './helpers/viewport';

interface Stage {
  map: L.Map;
  /** The visible view with a margin on each side, so that dragging never shows a bare edge. */
  view: Viewport;
  /** Scales during a zoom. */
  ground: SVGElement;
  /** Hidden during a zoom, since names and pins keep their size. */
  marks: HTMLElement;
}

const margin = 400;
const longerThanAZoomMs = 500;

/** Leaflet pans and zooms. What it moves is drawn by the same components as on phones, into the two elements given here. */
export function useLeaflet(
  firstView: Viewport,
): [RefCallback<HTMLDivElement>, Stage | undefined] {
  const [start] = useState(firstView);
  const [stage, setStage] = useState<Stage>();

  const mount = useCallback(
    (host: HTMLDivElement) => {
      const element = L.DomUtil.create('div', undefined, host);
      Object.assign(element.style, { height: '100%', background: 'none' });
      const map = L.map(element, {
        minZoom,
        maxZoom,
        zoomSnap: 0.25,
        zoomControl: false,
        attributionControl: false,
        trackResize: false,
        maxBounds: [
          [0, -190],
          [75, 190],
        ],
      });
      const ground = L.SVG.create('svg');
      const overlay = L.svgOverlay(ground, [
        [0, 0],
        [0, 0],
      ]).addTo(map);
      const marks = map.createPane('marks');
      marks.classList.add('leaflet-zoom-hide');

      const showView = (): void => {
        const { x, y } = map.getSize();
        const view = {
          center: map.getCenter(),
          zoom: map.getZoom(),
          width: x + 2 * margin,
          height: y + 2 * margin,
        };
        const { west, south, east, north } = boundsOf(view);
        overlay.setBounds(L.latLngBounds([south, west], [north, east]));
        L.DomUtil.setPosition(
          marks,
          map.containerPointToLayerPoint([-margin, -margin]),
        );
        setStage({ map, view, ground, marks });
      };
      map.on('moveend', showView).setView(start.center, start.zoom);

      return () => {
        element.remove();
        map.off('moveend', showView);
        // Leaflet throws if it is removed in mid-zoom.
        setTimeout(() => map.remove(), longerThanAZoomMs);
      };
    },
    [start],
  );

  return [mount, stage];
}
