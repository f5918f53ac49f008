/** What the app's own styles take from the provider's style. */
export interface MapSource {
  tileTemplate: string;
  maxZoom: number;
  glyphsUrl: string;
  /** Only stacks that the provider's style uses, so that packs hold their glyphs. */
  fontStacks: {regular: string[]; bold: string[]};
  /** Plain text. */
  attribution: string;
}

export interface MapSourceStore {
  /** Resolves to the result of the last successful `fetchSource`, from any launch. */
  loadStoredSource(): Promise<MapSource | null>;
  /** Reads the provider's style and TileJSON, and stores the result. */
  fetchSource(signal?: AbortSignal): Promise<MapSource>;
}
