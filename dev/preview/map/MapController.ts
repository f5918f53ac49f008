import type {Geometry} from 'geojson';
import {
  Map as MapLibreMap,
  setWorkerUrl,
  type CircleLayerSpecification,
  type GeoJSONSource,
  type LineLayerSpecification,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {createContext, useContext} from 'react';

import {wrapDegrees} from '../../../app/domain/geo/sphere';
import type {Camera, Viewport} from '../../../app/domain/geo/types';
import {MAX_MAP_ZOOM} from '../../../app/services/platform/map';
import {mountedMaps} from './mapRegistry';
import {
  airplaneModeChanges,
  transformRequest,
  UNAVAILABLE_MESSAGE,
} from './mapResources';

setWorkerUrl(workerUrl);

export interface Overlay {
  /** Its `id` and `source` are the same. */
  layer: CircleLayerSpecification | LineLayerSpecification;
  data: Geometry;
}

/** Returns whether it consumed the tap. */
export type TapHandler = (event: MapMouseEvent) => boolean;

/** Owns one maplibre-gl map, and keeps its overlays across style changes. */
export class MapController {
  readonly map: MapLibreMap;
  readonly markerTapHandlers = new Set<TapHandler>();
  readonly dotTapHandlers = new Set<TapHandler>();
  private readonly overlays = new Map<string, Overlay>();
  private readonly resizeObserver: ResizeObserver;
  private style: object | null = null;
  private isStyleLoaded = false;

  constructor(container: HTMLElement, {center, zoom}: Camera) {
    this.map = new MapLibreMap({
      container,
      center,
      zoom,
      maxZoom: MAX_MAP_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      trackResize: false,
      fadeDuration: 0,
      transformRequest,
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.map.on('style.load', () => {
      this.isStyleLoaded = true;
      this.overlays.forEach(overlay => this.drawOverlay(overlay));
    });
    this.map.on(
      'remove',
      airplaneModeChanges.subscribe(() => this.loadStyle()),
    );
    this.map.on('error', ({error}) => {
      if (error.message !== UNAVAILABLE_MESSAGE) {
        console.error(error);
      }
    });
    // A hidden screen has no size; a phone's map keeps its viewport meanwhile.
    this.resizeObserver = new ResizeObserver(() => {
      if (container.clientWidth > 0 && container.clientHeight > 0) {
        this.map.resize();
      }
    });
    this.resizeObserver.observe(container);
    mountedMaps.add(this.map);
  }

  getViewport(): Viewport {
    const {lat, lng} = this.map.getCenter();
    const {width, height} = this.map.getCanvas().style;
    return {
      center: {lat, lon: wrapDegrees(lng)},
      zoom: this.map.getZoom(),
      width: parseFloat(width),
      height: parseFloat(height),
    };
  }

  handleTap(event: MapMouseEvent): boolean {
    return [...this.markerTapHandlers, ...this.dotTapHandlers].some(handler =>
      handler(event),
    );
  }

  setStyle(style: object): void {
    if (JSON.stringify(style) !== JSON.stringify(this.style)) {
      this.style = style;
      this.loadStyle();
    }
  }

  setOverlay(overlay: Overlay): void {
    this.overlays.set(overlay.layer.id, overlay);
    if (this.isStyleLoaded) {
      this.drawOverlay(overlay);
    }
  }

  removeOverlay(id: string): void {
    if (this.overlays.delete(id) && this.isStyleLoaded) {
      this.map.removeLayer(id).removeSource(id);
    }
  }

  dispose(): void {
    this.isStyleLoaded = false;
    this.resizeObserver.disconnect();
    mountedMaps.delete(this.map);
    this.map.remove();
  }

  private loadStyle(): void {
    this.isStyleLoaded = false;
    this.map.setStyle(this.style as StyleSpecification, {diff: false});
  }

  private drawOverlay({layer, data}: Overlay): void {
    const source = this.map.getSource<GeoJSONSource>(layer.id);
    if (!source) {
      const firstDotLayerId = this.map
        .getLayersOrder()
        .find(id => this.overlays.get(id)?.layer.type === 'circle');
      this.map
        .addSource(layer.id, {type: 'geojson', data})
        .addLayer(layer, layer.type === 'line' ? firstDotLayerId : undefined);
      return;
    }
    void source.setData(data);
    const layerIds = this.map.getLayersOrder();
    const nextLayerId = layerIds[layerIds.indexOf(layer.id) + 1];
    this.map.removeLayer(layer.id).addLayer(layer, nextLayerId);
  }
}

export const MapControllerContext = createContext<MapController | null>(null);

export function useMapController(): MapController {
  const controller = useContext(MapControllerContext);
  if (!controller) {
    throw new Error('Markers and layers must be descendants of the map View');
  }
  return controller;
}
