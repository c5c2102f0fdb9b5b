import {normalizeText} from './normalizeText';

const CASE_ENDING = /(ому|ему|ого|его|ой|ей|ом|ем|ым|им|ою|ею|[аяуюеыийь])$/;

export const getStem = word => normalizeText(word).replace(CASE_ENDING, '');

const getFullName = ({firstName, lastName}) =>
  [firstName, lastName]
    .map(name => normalizeText(name ?? ''))
    .sort()
    .join(' ');

export function createNameIndex(colleagues) {
  return colleagues
    .filter(colleague => colleague.active)
    .map(colleague => {
      const fullName = getFullName(colleague);
      return {colleague, fullName, stems: fullName.split(' ').map(getStem)};
    });
}

export function hasNamesake(colleague, nameIndex) {
  const fullName = getFullName(colleague);
  return nameIndex.some(
    entry => entry.fullName === fullName && entry.colleague.id !== colleague.id,
  );
}

export function searchColleagues(query, nameIndex, maxCount) {
  const terms = normalizeText(query).split(' ').filter(Boolean);
  return nameIndex
    .filter(
      entry => terms.length > 0 && terms.every(term => ` ${entry.fullName}`.includes(` ${term}`)),
    )
    .slice(0, maxCount)
    .map(entry => entry.colleague);
}
