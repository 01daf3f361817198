export interface Option<V extends string = string> {
  value: V;
  label: string;
}

/** Options from a table of names, in its order. */
export function optionsOf<V extends string>(names: Record<V, string>): Option<V>[] {
  return (Object.keys(names) as V[]).map((value) => ({ value, label: names[value] }));
}
