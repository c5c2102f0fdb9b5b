import {GENDER} from '../grammar';

const {male, female} = GENDER;

/**
 * Forms that people say and lvovich does not produce; both sets are accepted. A row applies to a
 * name that ends in its first, nominative ending. Model-labelled.
 */
export const EXTRA_DECLENSIONS = [
  // The vowel that Кравец → Кравцу drops stays in other names: Швец → Швецу, Блок → Блоку.
  {gender: male, endings: ['ец', 'еца', 'ецу', 'еца', 'ецом']},

  {gender: male, endings: ['ок', 'ока', 'оку', 'ока', 'оком']},
  // The dropped vowel leaves ь or й: Стрелец → Стрельцу, Заяц → Зайцу, Соловей → Соловью.
  {gender: male, endings: ['лец', 'льца', 'льцу', 'льца', 'льцом']},
  {gender: male, endings: ['яц', 'йца', 'йцу', 'йца', 'йцем']},
  {gender: male, endings: ['овей', 'овья', 'овью', 'овья', 'овьем']},
  // Stress, which is not written, decides the instrumental: Волынцом, Ткачом, Грином, Серёжей.
  {gender: male, endings: ['ец', 'ца', 'цу', 'ца', 'цом']},
  {gender: male, endings: ['ец', 'ца', 'цу', 'ца', 'цем']},
  {gender: male, endings: ['ч', 'ча', 'чу', 'ча', 'чом']},
  {gender: male, endings: ['ш', 'ша', 'шу', 'ша', 'шом']},
  {gender: male, endings: ['ин', 'ина', 'ину', 'ина', 'ином']},
  {gender: male, endings: ['ц', 'ца', 'цу', 'ца', 'цем']},
  {gender: female, endings: ['ца', 'цы', 'це', 'цу', 'цей']},
  {gender: male, endings: ['ша', 'ши', 'ше', 'шу', 'шей']},
  {gender: male, endings: ['жа', 'жи', 'же', 'жу', 'жей']},
  // Any man's name in ь or й may decline as a noun: Гусь → Гусю, Вэй → Вэю.
  {gender: male, endings: ['ь', 'я', 'ю', 'я', 'ем']},
  {gender: male, endings: ['й', 'я', 'ю', 'я', 'ем']},
  // Surnames that are adjectives with a soft stem: Осадчий → Осадчему, Рыжая → Рыжей.
  {gender: male, endings: ['чий', 'чего', 'чему', 'чего', 'чим']},
  {gender: female, endings: ['чая', 'чей', 'чей', 'чую', 'чей']},
  {gender: female, endings: ['жая', 'жей', 'жей', 'жую', 'жей']},
  {gender: female, endings: ['щая', 'щей', 'щей', 'щую', 'щей']},
  // Names with a stressed last syllable: Альфия → Альфие, Гузель → Гузели or Гузеле.
  {gender: female, endings: ['ия', 'ии', 'ие', 'ию', 'ией']},
  {gender: female, endings: ['ль', 'ли', 'ли', 'ль', 'лью']},
  {gender: female, endings: ['ль', 'ли', 'ле', 'ль', 'лью']},
];
