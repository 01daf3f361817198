/** A printed document as it reads, without its markup. */
export const wordsOf = ({ body }) => body.markup.replace(/(<[^>]*>|\s)+/g, ' ').trim();
