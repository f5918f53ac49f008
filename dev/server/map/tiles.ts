import type {Dataset} from '../dataset/types';
import {createBinaryReply, createTextReply, type Reply} from '../http/reply';
import {readWorldTile} from './worldTiles';

const TILE_PATH_PATTERN = /^\/map\/tiles\/(\d+)\/(\d+)\/(\d+)\.pbf$/;

export function answerTileRequest(path: string, dataset: Dataset): Reply {
  const [, z, x, y] = TILE_PATH_PATTERN.exec(path)?.map(Number) ?? [];
  const isValid = x < 2 ** z && y < 2 ** z;
  const tile =
    isValid && (dataset.readTile?.({z, x, y}) ?? readWorldTile({z, x, y}));
  return tile
    ? createBinaryReply('application/x-protobuf', tile)
    : createTextReply(404, `No tile exists at ${path}`);
}
