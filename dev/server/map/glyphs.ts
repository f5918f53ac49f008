import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Dataset} from '../dataset/types';
import {createBinaryReply, createTextReply, type Reply} from '../http/reply';
import {getPackagePath} from './packageFiles';

export const DEFAULT_FONT = 'Noto Sans Regular';
const GLYPH_PATH_PATTERN = /^\/map\/fonts\/([^/]+)\/(\d+-\d+\.pbf)$/;

export function listFonts({glyphDirectory}: Dataset): string[] {
  return [DEFAULT_FONT, ...(glyphDirectory ? readdirSync(glyphDirectory) : [])];
}

/** A range that the dataset's font lacks comes from the default font. */
export function answerGlyphRequest(path: string, dataset: Dataset): Reply {
  const [, fontStack = '', rangeFile] = GLYPH_PATH_PATTERN.exec(path) ?? [];
  const font = decodeURIComponent(fontStack)
    .split(',')
    .find(name => listFonts(dataset).includes(name));
  const file =
    font &&
    [
      dataset.glyphDirectory && join(dataset.glyphDirectory, font, rangeFile),
      getPackagePath(
        'tileserver-gl-styles',
        `fonts/${DEFAULT_FONT}/${rangeFile}`,
      ),
    ].find(candidate => candidate && existsSync(candidate));
  return file
    ? createBinaryReply('application/x-protobuf', readFileSync(file))
    : createTextReply(404, `No glyphs exist at ${path}`);
}
