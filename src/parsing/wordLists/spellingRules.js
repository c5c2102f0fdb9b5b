// Every list in this file is model-labelled. Rules are [pattern, replacement], applied in order.

/** Spellings of names that differ from the one scheme of cyrillic-to-translit-js. */
export const LATIN_SPELLING_RULES = [
  [/x/g, 'ks'], // Maxim
  [/w|ff$/g, 'v'], // Wladimir, Smirnoff
  [/ph/g, 'f'], // Sophia
  [/j/g, 'y'], // Julia
  [/sch/g, 'shch'], // Scherbakov
  [/t[zc](?!h)/g, 'ts'], // Kuznetzov
  [/ck|c(?!h)|q/g, 'k'], // Victor
  [/(^|[^cksz])h/g, '$1kh'], // Mihail
  [/nder$/, 'ndr'], // Alexander
  [/^i(?=[au])/, 'y'], // Iurii
  [/^y?e|^yo/, 'е'], // Elena, Yelena
  [/([aeiou])ye/g, '$1е'], // Nikolayev
  [/[iy][eo](?=v)/g, 'ье'], // Vasiliev, Solovyov
  [/yo/g, 'е'], // Fyodor
  [/([aeiou])i?a$/, '$1я'], // Maria, Tolstaia
  [/(k|r|l|n|d|g)(iy|ii|y)$/, '$1ий'], // Dostoevsky, Dmitrii
  [/y[iy]$/, 'ый'], // Belyi
  [/([aeiou])y(?![au])|([aeo])i$/g, '$1$2й'], // Sergey, Sergei, Zaytsev
  [/ai(?=l[oe]|ts)/, 'ай'], // Mikhailov, Zaitsev
  [/yi/g, 'ьи'], // Ilyin
];

/** Cyrillic spellings that Latin letters do not tell apart. */
export const LOOSE_SPELLING_RULES = [
  [/[ьъ]/g, ''], // Igor: игорь, игор
  [/[йы]/g, 'и'], // Aidar: айдар, аидар
  [/э/g, 'е'], // Eduard: эдуард, едуард
  [/иа/g, 'я'], // Tatiana: татьяна, татиана
  [/и+(?=[еияю])/g, ''], // Ilia: илья, илия
];

/** Latin letters that look like Cyrillic ones and get typed into Cyrillic names by mistake. */
export const CYRILLIC_BY_HOMOGLYPH = {
  a: 'а',
  b: 'в',
  c: 'с',
  e: 'е',
  h: 'н',
  k: 'к',
  m: 'м',
  o: 'о',
  p: 'р',
  t: 'т',
  x: 'х',
  y: 'у',
};
