const LONGEST = 126;
let twoBack = new Uint8Array(LONGEST + 1);
let previous = new Uint8Array(LONGEST + 1);
let current = new Uint8Array(LONGEST + 1);

/** Typos between two spellings, where swapped neighbours are one typo. Gives up with `most + 1`. */
export function countTypos(a: string, b: string, most: number): number {
  if (a === b) return 0;
  if (most === 0 || Math.abs(a.length - b.length) > most || b.length >= LONGEST) return most + 1;
  for (let j = 0; j <= b.length; j++) previous[j] = j;
  for (let i = 1; i <= a.length; i++) {
    const letter = a.charCodeAt(i - 1);
    // Only the cells within `most` of the diagonal can lead to an answer.
    const first = Math.max(1, i - most);
    const last = Math.min(b.length, i + most);
    current[first - 1] = first === 1 ? i : most + 1;
    current[last + 1] = most + 1;
    let least = i;
    for (let j = first; j <= last; j++) {
      const other = b.charCodeAt(j - 1);
      let typos = Math.min(
        previous[j]! + 1,
        current[j - 1]! + 1,
        previous[j - 1]! + (letter === other ? 0 : 1),
      );
      if (j > 1 && letter === b.charCodeAt(j - 2) && other === a.charCodeAt(i - 2)) {
        typos = Math.min(typos, twoBack[j - 2]! + 1);
      }
      current[j] = typos;
      if (typos < least) least = typos;
    }
    if (least > most) return most + 1;
    const spare = twoBack;
    twoBack = previous;
    previous = current;
    current = spare;
  }
  return Math.min(previous[b.length]!, most + 1);
}
