import { readFileSync } from 'node:fs';
import path from 'node:path';
import { packageRoot } from '../paths';

/** The one code block of a page of the manual that holds `words`. */
export function recipe(page: string, words: string): string {
  const text = readFileSync(path.join(packageRoot, 'docs', page), 'utf8');
  const blocks = Array.from(text.matchAll(/^```\w*\n([^]*?)^```/gm), ([, block]) => block!);
  const [found, ...others] = blocks.filter((block) => block.includes(words));
  if (!found || others.length > 0) throw new Error(`${page} should have one code block with "${words}".`);
  return found;
}

/** Takes only NAME='value', which a shell and a systemd environment file both read to the letter. */
export function variablesIn(lines: string): Record<string, string> {
  const pairs = lines
    .trim()
    .split('\n')
    .map((line) => {
      const [, name, value] = /^([A-Z_]+)='([^']*)'$/.exec(line) ?? [];
      if (!name) throw new Error(`systemd would not read this as a shell does: ${line}`);
      return [name, value!] as const;
    });
  return Object.fromEntries(pairs);
}
