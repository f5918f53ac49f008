import type {
  FileDownloadResponse,
  FileSystem,
} from '../../app/services/platform/storage';
import {TextDecodingError} from '../../app/services/platform/TextDecodingError';

interface FileSystemHarness {
  /** Starts empty. */
  files: FileSystem;
  /** Returns a URL that answers with `status` and `body`. */
  serveResponse(status: number, body: Uint8Array): string;
  /** Returns a URL that never answers. */
  serveStalledResponse(): string;
  /** Returns the User-Agent of the last request that a served URL received. */
  getLastUserAgent(): string | undefined;
}

const USER_AGENT = 'Wayside/1.0.0 (https://wayside.example/tests)';
const DOWNLOAD_PATH = 'cache/downloads/photo.part';

export function describeFileSystemContract(
  createHarness: () => FileSystemHarness,
): void {
  describe('FileSystem contract', () => {
    let harness: FileSystemHarness;
    let files: FileSystem;

    beforeEach(() => {
      harness = createHarness();
      files = harness.files;
    });

    function downloadUrl(
      url: string,
      signal = new AbortController().signal,
    ): Promise<FileDownloadResponse> {
      const headers = {'User-Agent': USER_AGENT};
      return files.download({url, headers, path: DOWNLOAD_PATH, signal});
    }

    it('reads back text from new parent directories', async () => {
      await files.writeText('user/a/b/note.json', 'Città 🏛');
      expect(await files.readText('user/a/b/note.json')).toBe('Città 🏛');
    });

    it('replaces the whole content of a file', async () => {
      await files.writeText('user/note.json', 'a long first text');
      await files.writeText('user/note.json', 'short');
      expect(await files.readText('user/note.json')).toBe('short');
    });

    it('keeps the roots apart', async () => {
      await files.writeText('user/note.json', 'text');
      expect(await files.readText('downloads/note.json')).toBeNull();
      expect(await files.readText('cache/note.json')).toBeNull();
    });

    it('reports a missing file and directory without an error', async () => {
      expect(await files.readText('user/missing.json')).toBeNull();
      expect(await files.getSizeBytes('user/missing.json')).toBeNull();
      expect(await files.listDirectory('user/missing')).toEqual([]);
    });

    it('measures a file in bytes', async () => {
      await files.writeText('user/note.json', 'é🏛');
      expect(await files.getSizeBytes('user/note.json')).toBe(6);
    });

    it('reads a byte range that ends at the end of the file', async () => {
      await files.writeText('user/note.json', 'abcd');
      expect(await files.readBytes('user/note.json', 1, 2)).toEqual([98, 99]);
      expect(await files.readBytes('user/note.json', 3, 8)).toEqual([100]);
    });

    it('lists only the direct children of a directory', async () => {
      await files.writeText('user/a/file.json', 'abc');
      await files.writeText('user/a/nested/deep.json', 'abc');
      const entries = await files.listDirectory('user/a');
      expect(entries.sort((a, b) => a.name.localeCompare(b.name))).toEqual([
        {
          name: 'file.json',
          isDirectory: false,
          sizeBytes: 3,
          modifiedAtMs: expect.any(Number),
        },
        expect.objectContaining({name: 'nested', isDirectory: true}),
      ]);
    });

    it('moves a file to another root', async () => {
      await files.writeText('cache/source', 'text');
      await files.move('cache/source', 'downloads/new/target');
      expect(await files.readText('downloads/new/target')).toBe('text');
      expect(await files.readText('cache/source')).toBeNull();
    });

    it('keeps the source of a copy', async () => {
      await files.writeText('cache/source', 'text');
      await files.copy('cache/source', 'user/new/target');
      expect(await files.readText('user/new/target')).toBe('text');
      expect(await files.readText('cache/source')).toBe('text');
    });

    describe.each(['move', 'copy'] as const)('%s', method => {
      it('rejects an existing target and leaves it unchanged', async () => {
        await files.writeText('user/source', 'new');
        await files.writeText('user/target', 'old');
        await expect(
          files[method]('user/source', 'user/target'),
        ).rejects.toThrow();
        expect(await files.readText('user/target')).toBe('old');
      });

      it('rejects a missing source', async () => {
        await expect(
          files[method]('user/missing', 'user/target'),
        ).rejects.toThrow();
      });
    });

    it('removes a directory tree but not a sibling with its prefix', async () => {
      await files.writeText('user/a/b/file', 'text');
      await files.writeText('user/ab', 'text');
      await files.remove('user/a');
      expect(await files.listDirectory('user')).toMatchObject([{name: 'ab'}]);
    });

    it('accepts the removal of a missing path', async () => {
      await expect(files.remove('user/missing')).resolves.toBeUndefined();
    });

    it('rejects a path that leaves its root', async () => {
      await expect(files.writeText('user/../file', 'text')).rejects.toThrow();
    });

    it.each([200, 404])('saves the body of a %d response', async status => {
      const url = harness.serveResponse(status, Uint8Array.of(1, 2, 3));
      expect(await downloadUrl(url)).toMatchObject({status});
      expect(await files.readBytes(DOWNLOAD_PATH, 0, 8)).toEqual([1, 2, 3]);
    });

    it('sends the User-Agent of a download', async () => {
      await downloadUrl(harness.serveResponse(200, Uint8Array.of(1)));
      expect(harness.getLastUserAgent()).toBe(USER_AGENT);
    });

    it('rejects a stalled download when its signal aborts', async () => {
      const controller = new AbortController();
      const url = harness.serveStalledResponse();
      const response = downloadUrl(url, controller.signal);
      setImmediate(() => controller.abort());
      await expect(response).rejects.toThrow();
    });

    it('rejects invalid UTF-8 with TextDecodingError', async () => {
      await downloadUrl(harness.serveResponse(200, Uint8Array.of(0xff, 0xfe)));
      await expect(files.readText(DOWNLOAD_PATH)).rejects.toThrow(
        TextDecodingError,
      );
    });

    it('returns a file URI that ends in the file name', () => {
      expect(files.getUri('user/a.jpg')).toMatch(/^file:\/\/\/.*\/a\.jpg$/);
    });
  });
}
