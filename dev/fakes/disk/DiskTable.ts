import {createEmitter} from '../../../app/services/createEmitter';

/** A key-value table that reports its changes and keeps the total size of its values. */
export class DiskTable<Value> {
  /** Emits the key of each row that is set or deleted. */
  readonly changes = createEmitter<string>();
  sizeBytes = 0;
  private readonly rows = new Map<string, Value>();
  private readonly getValueBytes: (value: Value) => number;

  constructor(getValueBytes: (value: Value) => number = () => 0) {
    this.getValueBytes = getValueBytes;
  }

  get(key: string): Value | undefined {
    return this.rows.get(key);
  }

  has(key: string): boolean {
    return this.rows.has(key);
  }

  getKeys(): string[] {
    return [...this.rows.keys()];
  }

  getValues(): Value[] {
    return [...this.rows.values()];
  }

  getEntries(): Array<[string, Value]> {
    return [...this.rows];
  }

  getRowBytes(key: string): number {
    const value = this.rows.get(key);
    return value === undefined ? 0 : this.getValueBytes(value);
  }

  set(key: string, value: Value): void {
    this.sizeBytes += this.getValueBytes(value) - this.getRowBytes(key);
    this.rows.set(key, value);
    this.changes.emit(key);
  }

  delete(key: string): void {
    this.sizeBytes -= this.getRowBytes(key);
    if (this.rows.delete(key)) {
      this.changes.emit(key);
    }
  }

  clear(): void {
    this.getKeys().forEach(key => this.delete(key));
  }
}
