/** Markup that is safe to print. Only `html` makes it, so users' text cannot pass for it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

type Piece = Html | string | number | null | undefined | false | readonly Piece[];

function render(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (piece === null || piece === undefined || piece === false) return '';
  if (typeof piece === 'object') return piece.map(render).join('');
  return String(piece).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose values are escaped. Lists are joined; null, undefined and false print nothing. */
export function html(fixed: TemplateStringsArray, ...pieces: Piece[]): Html {
  return new Html(fixed.map((text, index) => text + render(pieces[index])).join(''));
}
