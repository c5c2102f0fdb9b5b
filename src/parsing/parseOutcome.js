export const PARSE_OUTCOME = Object.freeze({
  matched: 'matched',
  unconfirmed: 'unconfirmed',
  ambiguous: 'ambiguous',
  notFound: 'notFound',
});
