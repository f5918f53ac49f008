export function assertHttpUrl(url: string): void {
  if (!/^https?:\/\//i.test(url)) {
    throw new Error(`URL ${url} must use the http or https scheme`);
  }
}
