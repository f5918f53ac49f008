import type {PickedFile} from '../../../app/services/platform/integrations';
import type {FetchFunction} from '../../fakes/createTransport';
import type {FakeDisk} from '../../fakes/disk/FakeDisk';

/**
 * A browser cannot set User-Agent. MediaWiki accepts Api-User-Agent instead,
 * and answers a cross-origin request only if it has `origin=*`.
 */
export function createBrowserFetch(serverUrl: string): FetchFunction {
  return (urlText, init) => {
    const url = new URL(urlText);
    const headers = new Headers(init.headers);
    const userAgent = headers.get('User-Agent');
    const isFakeServer = url.origin === serverUrl;
    const isApiRequest = url.pathname.endsWith('/api.php');
    headers.delete('User-Agent');
    if (userAgent && (isFakeServer || isApiRequest)) {
      headers.set('Api-User-Agent', userAgent);
    }
    if (isApiRequest && !isFakeServer) {
      url.searchParams.set('origin', '*');
    }
    return fetch(url, {...init, headers});
  };
}

/** Returns a function that gives each stored file one blob URL, and a missing file a broken one. */
export function createBlobUriSource(disk: FakeDisk): (path: string) => string {
  const uris = new WeakMap<Uint8Array, string>();
  return path => {
    const bytes = disk.tables.files.get(path)?.bytes;
    if (!bytes) {
      return 'data:,';
    }
    const uri =
      uris.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    uris.set(bytes, uri);
    return uri;
  };
}

export async function pickBrowserFile(): Promise<PickedFile> {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return {status: 'cancelled'};
  }
  try {
    const decoder = new TextDecoder('utf-8', {fatal: true, ignoreBOM: true});
    return {status: 'picked', text: decoder.decode(await file.arrayBuffer())};
  } catch {
    return {status: 'unreadable'};
  }
}
