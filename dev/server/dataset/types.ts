export interface Position {
  lat: number;
  lon: number;
}

export type BoundingBox = [
  minLon: number,
  minLat: number,
  maxLon: number,
  maxLat: number,
];

/** One page of one wiki. A page without `lat` and `lon` has no geotag. */
export interface Article extends Partial<Position> {
  pageId: number;
  lang: string;
  title: string;
  extract?: string;
  description?: string;
  /** Made up for linked articles that lack one. `null` keeps it absent. */
  wikidataId?: string | null;
  /** Title of the English article on the same subject; sets language links. */
  enTitle?: string;
  /** Key of the lead image in `Dataset.photos`. */
  photoFile?: string;
  /** GeoData type, such as `landmark`, `city` or `event`. */
  type?: string;
  /** Size of the object in metres. Default: depends on `type`. */
  dim?: number;
  globe?: string;
  /** Size of the wikitext in bytes. */
  length?: number;
  langlinkscount?: number;
  /** Title of the target, if the page is a redirect. */
  redirectTo?: string;
  /** Converted text by language variant, such as `zh-hant`. */
  variants?: Record<string, {title?: string; extract?: string}>;
}

export interface PhotoCredit {
  author?: string | null;
  license?: string;
  /** URL of the file's description page. */
  source?: string;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface Photo {
  credit: PhotoCredit;
  getSize(): Promise<ImageSize>;
  renderJpeg(width: number): Promise<Buffer>;
}

export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** Returns an uncompressed vector tile, or undefined outside the coverage. */
export type TileReader = (tileId: TileId) => Uint8Array | undefined;

export interface DatasetInfo {
  name: string;
  /** True if the text and pictures are model-made and not Wikipedia's. */
  isSample: boolean;
  startPosition: Position;
  boundingBox: BoundingBox;
}

export interface Dataset extends DatasetInfo {
  places: readonly Article[];
  photos: ReadonlyMap<string, Photo>;
  /** Tiles in addition to the world view. */
  readTile?: TileReader;
  /** Holds `{font stack}/{range}.pbf`, in addition to the default font. */
  glyphDirectory?: string;
}
