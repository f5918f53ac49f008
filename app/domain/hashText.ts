/* eslint-disable no-bitwise */

/** Returns a 32-bit multiply-xorshift hash of `text` as 7 base-36 digits. */
export function hashText(
  text: string,
  multiplier: number = 0x9e3779b1,
): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(36).padStart(7, '0');
}
