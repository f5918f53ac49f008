import type {BoundingBox} from '../../domain/geo/types';
import type {Unsubscribe} from './device';

export interface TilePackRequest {
  regionId: string;
  /** Must be http or https. */
  styleUrl: string;
  bbox: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

export interface TilePack {
  id: string;
  /** Null if the pack's metadata is unreadable. */
  regionId: string | null;
}

/** There is no failed state, and a pack can be `complete` with no tiles. */
export interface TilePackStatus {
  state: 'inactive' | 'active' | 'complete';
  completedResourceCount: number;
  /** Null until the map engine knows it. */
  requiredResourceCount: number | null;
  completedTileCount: number;
  completedTileBytes: number;
  /** Includes `completedTileBytes`. */
  completedBytes: number;
}

export interface TilePacks {
  /** The first code point of each glyph range that a pack holds per font stack. */
  glyphRangeStarts: readonly number[];
  /** Starts the download at once. */
  create(request: TilePackRequest): Promise<TilePack>;
  list(): Promise<TilePack[]>;
  /** Resolves to null if `packId` is unknown. */
  getStatus(packId: string): Promise<TilePackStatus | null>;
  /** After a restart no pack resumes by itself. */
  resume(packId: string): Promise<void>;
  pause(packId: string): Promise<void>;
  /** Moves the pack's tiles to the ambient cache; resolves if `packId` is unknown. */
  remove(packId: string): Promise<void>;
  /** Frees the disk space of tiles that no pack holds. */
  clearAmbientCache(): Promise<void>;
  /** After an error the engine retries without end or stalls; the state stays `active`. */
  subscribeToErrors(
    listener: (packId: string, message: string) => void,
  ): Unsubscribe;
}
