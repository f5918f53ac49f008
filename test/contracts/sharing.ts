import type {Links, Sharing} from '../../app/services/platform/integrations';

interface SharingHarness {
  sharing: Sharing;
  /** Returns the content of the last file that reached the share sheet. */
  getSharedText(): string | undefined;
  /** Null makes the user cancel the picker. */
  setPickedText(text: string | null): void;
}

interface LinksHarness {
  links: Links;
  getOpenedUrls(): string[];
}

const FILE = {fileName: 'a.json', mimeType: 'application/json', text: '"é"'};

export function describeSharingContract(
  createHarness: () => SharingHarness,
): void {
  describe('Sharing contract', () => {
    it('hands the text of a file to the share sheet', async () => {
      const {sharing, getSharedText} = createHarness();
      await sharing.shareFile(FILE);
      expect(getSharedText()).toBe(FILE.text);
    });

    it('rejects a file name with a path separator', async () => {
      await expect(
        createHarness().sharing.shareFile({...FILE, fileName: '../a.json'}),
      ).rejects.toThrow();
    });

    it.each([
      {text: 'éé', expected: {status: 'picked', text: 'éé'}},
      {text: 'ééa', expected: {status: 'tooLarge'}},
      {text: null, expected: {status: 'cancelled'}},
    ])(
      'reports $expected.status for the text $text and a limit of 4 bytes',
      async ({text, expected}) => {
        const {sharing, setPickedText} = createHarness();
        setPickedText(text);
        expect(await sharing.pickTextFile(4)).toEqual(expected);
      },
    );
  });
}

export function describeLinksContract(createHarness: () => LinksHarness): void {
  describe('Links contract', () => {
    it('opens an https URL unchanged', async () => {
      const {links, getOpenedUrls} = createHarness();
      const url = 'https://wayside.example/wiki/Caf%C3%A9';
      await links.openUrl(url);
      expect(getOpenedUrls()).toEqual([url]);
    });

    it.each(['tel:123', 'file:///a.json'])('refuses %s', async url => {
      const {links, getOpenedUrls} = createHarness();
      await expect(links.openUrl(url)).rejects.toThrow();
      expect(getOpenedUrls()).toEqual([]);
    });
  });
}
