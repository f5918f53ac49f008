/** Returns a version 4 UUID. The ids are local and not secret, and Hermes has no `crypto`. */
export function createUuid(getRandom: () => number = Math.random): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digit = Math.floor(getRandom() * 16);
    return (symbol === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
