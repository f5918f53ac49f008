/** Returns `count` copies of the relative path `shape`, from (`x`, `y`) to the right. */
export function repeatPath(
  shape: string,
  {x, y, count, step}: {x: number; y: number; count: number; step: number},
): string {
  return Array.from(
    {length: count},
    (_, index) => `M${x + index * step} ${y}${shape}`,
  ).join('');
}

/** Returns a relative path that starts at the arch's bottom left corner. */
export function createArchPath(width: number, height: number): string {
  const radius = width / 2;
  return `v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}
