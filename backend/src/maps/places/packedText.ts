/** Many short strings as one, which loads at once and gives the garbage collector nothing to walk. */
export interface PackedText {
  text: string;
  starts: Uint32Array;
}

export function packText(strings: readonly string[]): PackedText {
  const starts = new Uint32Array(strings.length + 1);
  strings.forEach((string, index) => (starts[index + 1] = starts[index]! + string.length));
  return { text: strings.join(''), starts };
}

export function textAt({ text, starts }: PackedText, index: number): string {
  return text.slice(starts[index], starts[index + 1]);
}
