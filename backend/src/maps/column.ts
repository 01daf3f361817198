type Numbers = Uint8Array | Uint16Array | Uint32Array | Int32Array | Float32Array | Float64Array;

const FIRST_CAPACITY = 1024;

/** A list of numbers that grows outside the JavaScript heap, where tens of millions take a fraction of the room. */
export class Column<Values extends Numbers> {
  length = 0;
  /** Read it in place: a method shared by every kind of array would be several times slower. */
  values: Values;

  constructor(private readonly Kind: new (length: number) => Values) {
    this.values = new Kind(FIRST_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new this.Kind(2 * this.length);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  view(start = 0, end = this.length): Values {
    return this.values.subarray(start, end) as Values;
  }
}
