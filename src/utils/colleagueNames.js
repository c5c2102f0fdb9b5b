function joinNonEmpty(parts, separator) {
  return parts.filter(Boolean).join(separator);
}

/** «Иван Петров» */
export function formatShortName({firstName, lastName}) {
  return joinNonEmpty([firstName, lastName], ' ');
}

/** «Иван Сергеевич Петров» */
export function formatFullName({firstName, middleName, lastName}) {
  return joinNonEmpty([firstName, middleName, lastName], ' ');
}

/** «Отдел продаж · Руководитель» */
export function formatJob({department, position}) {
  return joinNonEmpty([department, position], ' · ');
}

/** «ИП» for «Иван Сергеевич Петров». A maiden name in brackets gives no initial. */
export function getInitials(name) {
  const words = name.split(' ').filter(word => /^\p{L}/u.test(word));
  const outerWords = words.length > 2 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(word => word[0].toUpperCase()).join('');
}

/** What VoiceOver reads: «Иван Сергеевич Петров, Отдел продаж, Руководитель». */
export function describeColleague(colleague) {
  return joinNonEmpty([formatFullName(colleague), colleague.department, colleague.position], ', ');
}
