import type {Page} from '@playwright/test';

import type {Camera, Coordinate, Point} from '../../app/domain/geo/types';

const POLLING = {polling: 100};

/** Operates the map that is on screen. Each movement resolves once the map is idle. */
export class MapDriver {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Waits until the map is still and has drawn its tiles. Places may still be loading. */
  async waitForIdle(): Promise<void> {
    await this.page.waitForFunction(
      () => {
        const map = window.wayside.getVisibleMap();
        return map?.loaded() && map.isStyleLoaded() && !map.isMoving();
      },
      undefined,
      POLLING,
    );
  }

  async getCamera(): Promise<Camera> {
    await this.waitForIdle();
    return this.page.evaluate(() => {
      const map = window.wayside.getVisibleMap()!;
      const {lat, lng} = map.getCenter().wrap();
      return {center: {lat, lon: lng}, zoom: map.getZoom()};
    });
  }

  async setCamera(changes: Partial<Camera>): Promise<void> {
    await this.waitForIdle();
    await this.page.evaluate(camera => {
      window.wayside.getVisibleMap()!.jumpTo(camera);
    }, changes);
    await this.waitForIdle();
  }

  /** Moves the camera right by `x` and down by `y` points. */
  async panBy(offset: Point): Promise<void> {
    await this.waitForIdle();
    await this.page.evaluate(({x, y}) => {
      window.wayside.getVisibleMap()!.panBy([x, y], {duration: 0});
    }, offset);
    await this.waitForIdle();
  }

  async zoomBy(zoomDelta: number): Promise<void> {
    const {zoom} = await this.getCamera();
    await this.setCamera({zoom: zoom + zoomDelta});
  }

  /** Returns the position of `coordinate` on the page. */
  async getPoint(coordinate: Coordinate): Promise<Point> {
    await this.waitForIdle();
    return this.page.evaluate(target => {
      const map = window.wayside.getVisibleMap()!;
      const {left, top} = map.getContainer().getBoundingClientRect();
      const {x, y} = map.project(target);
      return {x: left + x, y: top + y};
    }, coordinate);
  }

  async tapCoordinate(coordinate: Coordinate): Promise<void> {
    const {x, y} = await this.getPoint(coordinate);
    await this.page.mouse.click(x, y);
  }

  /** Counts the features on screen from a tile layer, such as `building`, or from a dot or line layer's id. */
  async countRenderedFeatures(layerName: string): Promise<number> {
    await this.waitForIdle();
    return this.page.evaluate(
      name =>
        window.wayside
          .getVisibleMap()!
          .queryRenderedFeatures()
          .filter(({sourceLayer, source}) => (sourceLayer ?? source) === name)
          .length,
      layerName,
    );
  }
}
