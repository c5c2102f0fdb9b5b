import {NAME_PART} from '../grammar';
import {splitWords} from './splitWords';

const {lastName, middleName} = NAME_PART;

const INDECLINABLE = ['', '', '', '', ''];
const HARD_NOUN = ['', 'а', 'у', 'а', 'ом'];
const SOFT_NOUN = ['', 'а', 'у', 'а', 'ем'];

/**
 * What surnames and patronymics end in: a suffix, then the case ending for each gender. They
 * identify a name that is not in the directory. `isReliable` is false where many ordinary words
 * end in the same way. Model-labelled.
 */
export const NAME_SUFFIXES = [
  {
    // Петров, Петровой; Ильин, Ильиной
    part: lastName,
    suffixes: splitWords('ов ев ин ын'),
    endingsByGender: {male: ['', 'а', 'у', 'а', 'ым'], female: ['а', 'ой', 'ой', 'у', 'ой']},
    isReliable: true,
  },
  {
    // Достоевский, Достоевскому, Достоевскую
    part: lastName,
    suffixes: splitWords('ск цк'),
    endingsByGender: {
      male: ['ий', 'ого', 'ому', 'ого', 'им'],
      female: ['ая', 'ой', 'ой', 'ую', 'ой'],
    },
    isReliable: true,
  },
  {
    // Шевченко, Беридзе, Абрамовских
    part: lastName,
    suffixes: splitWords('ко дзе швили ских цких'),
    endingsByGender: {male: INDECLINABLE, female: INDECLINABLE},
    isReliable: true,
  },
  {
    // Ивану Шевчуку, but Анне Шевчук
    part: lastName,
    suffixes: splitWords('ук юк ян ман сон берг бург штейн баум фельд дорф'),
    endingsByGender: {male: HARD_NOUN, female: INDECLINABLE},
    isReliable: true,
  },
  {
    // Ивану Бабичу, but Анне Бабич
    part: lastName,
    suffixes: splitWords('ич янц'),
    endingsByGender: {male: SOFT_NOUN, female: INDECLINABLE},
    isReliable: true,
  },
  {
    // Миллер and Олейник, but also «принтер» (printer) and «чайник» (kettle)
    part: lastName,
    suffixes: splitWords('ер ик ак як ун ан ар яр ур ач ах ух ц'),
    endingsByGender: {male: HARD_NOUN, female: INDECLINABLE},
    isReliable: false,
  },
  {
    // Белых, but also «разных» (various)
    part: lastName,
    suffixes: splitWords('ых их йло'),
    endingsByGender: {male: INDECLINABLE, female: INDECLINABLE},
    isReliable: false,
  },
  {
    // Задорожному, but also any adjective
    part: lastName,
    suffixes: splitWords('н л т к'),
    endingsByGender: {
      male: ['ый', 'ого', 'ому', 'ого', 'ым'],
      female: ['ая', 'ой', 'ой', 'ую', 'ой'],
    },
    isReliable: false,
  },
  {
    // Иванович, Сергеевичу, Ильич, colloquial Иваныч
    part: middleName,
    suffixes: splitWords('ович евич ьич мич кич тич ыч'),
    endingsByGender: {male: SOFT_NOUN},
    isReliable: true,
  },
  {
    // Ивановна, Сергеевне, Ильинична
    part: middleName,
    suffixes: splitWords('овн евн ичн'),
    endingsByGender: {female: ['а', 'ы', 'е', 'у', 'ой']},
    isReliable: true,
  },
];

/** Frequent surnames with no telling suffix; here `suffixes` are whole words. Model-labelled. */
export const SUFFIXLESS_SURNAMES = [
  {
    part: lastName,
    suffixes: splitWords('ким пак тен хан кан ан юн лим чен кац кох шмидт'),
    endingsByGender: {male: HARD_NOUN, female: INDECLINABLE},
    isReliable: true,
  },
  {
    part: lastName,
    suffixes: splitWords('цой шапиро'),
    endingsByGender: {male: INDECLINABLE, female: INDECLINABLE},
    isReliable: true,
  },
  {
    // Also ordinary words: "frost", "beetle", "seagull"
    part: lastName,
    suffixes: splitWords('мороз жук чайка коваль король волк лебедь сорока ли'),
    endingsByGender: {female: INDECLINABLE},
    isReliable: false,
  },
];
