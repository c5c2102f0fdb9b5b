import {getOrCreate} from './collections';
import {isKnownFirstName} from './firstNameDictionary';
import {NAME_PART} from './grammar';
import {extractWords} from './normalizeText';
import {convertToCyrillic, getLooseSpelling, isLatinWord} from './transliteration';

const {firstName, lastName, middleName} = NAME_PART;

// Nearly every field is one plain word, which needs no splitting, transliteration or NFC.
const PLAIN_FIELD = /^[А-Яа-я]{2,}$/;
// Spaces around a hyphen do not count: «Ильина - Орлова» is one surname.
const SPACE_BETWEEN_WORDS = /[^-\s]\s+[^-\s]/;
const BRACKETED_TEXT = /[([][^)\]]*[)\]]?/g;
// Without -ин and -ина, in which first names end too: Мадина, Вениамин.
const SURNAME_ENDING = /...([ое]ва?|[сц]к(ий|ая)|енко)$/;
const PATRONYMIC_ENDING = /([ое]вич|ьич|[ое]вна|ична)$/;

/**
 * One word of a name. Colleagues with the same field value share the object, and with it the
 * lazily cached stem, gender and inflected forms. The name index fills `entries`.
 */
function createWord(text, part) {
  return {
    text,
    part,
    entries: [],
    // The original and the loose spelling of a word in Latin letters.
    latinText: null,
    looseSpelling: null,
    // Every word of a double name such as Петрова-Водкина, this one included.
    compoundWords: null,
    // A maiden name or a nickname in brackets.
    isAlias: false,
    stem: null,
    gender: null,
    formsByGender: null,
    spellingVariant: null,
  };
}

function createWords(text, part) {
  // One letter is an initial in «Иван С.», but a word of the surname in «О'Коннор».
  const sourceTexts = extractWords(text).filter(
    (word, _, words) => word.length > 1 || (words.length > 1 && !text.includes('.')),
  );
  return sourceTexts.map(sourceText => {
    const word = createWord(convertToCyrillic(sourceText), part);
    if (isLatinWord(sourceText)) {
      word.latinText = sourceText;
      word.looseSpelling = getLooseSpelling(word.text);
    }
    return word;
  });
}

/** Assigns the parts of a field that holds more than its own: «Петров Иван Сергеевич». */
function reassignParts(words) {
  words.forEach((word, index) => {
    if (isKnownFirstName(word.text)) {
      word.part = firstName;
    } else if (index > 0 && PATRONYMIC_ENDING.test(word.text)) {
      word.part = middleName;
      words[index - 1].part = firstName;
    } else {
      word.part = lastName;
    }
  });
}

function hasSeveralParts(text, words, part) {
  const isFirstNameOrPatronymic = word =>
    isKnownFirstName(word.text) || (part === firstName && PATRONYMIC_ENDING.test(word.text));
  return (
    part !== middleName &&
    words.length > 1 &&
    SPACE_BETWEEN_WORDS.test(text) &&
    words.some(isFirstNameOrPatronymic)
  );
}

function parseField(fieldValue, part) {
  if (PLAIN_FIELD.test(fieldValue)) {
    return [createWord(fieldValue.toLowerCase(), part)];
  }
  const mainText = fieldValue.replace(BRACKETED_TEXT, ' ');
  const words = createWords(mainText, part);
  if (hasSeveralParts(mainText, words, part)) {
    reassignParts(words);
  }
  for (const word of words) {
    const partWords = words.filter(otherWord => otherWord.part === word.part);
    word.compoundWords = partWords.length > 1 ? partWords : null;
  }
  const aliasWords = createWords((fieldValue.match(BRACKETED_TEXT) ?? []).join(' '), part);
  return [...words, ...aliasWords.map(word => ({...word, isAlias: true}))];
}

function areFieldsSwapped(firstNameText = '', lastNameText = '') {
  return (
    !isKnownFirstName(firstNameText) &&
    (isKnownFirstName(lastNameText) ||
      (SURNAME_ENDING.test(firstNameText) && !SURNAME_ENDING.test(lastNameText)))
  );
}

/**
 * Returns `getNameWords(colleague)`, which cleans the three name fields and splits them into
 * words. It parses each distinct field value once.
 */
export function createNameParser() {
  const createFieldParser = part => {
    const wordsByValue = new Map();
    const parseValue = fieldValue => parseField(fieldValue, part);
    return fieldValue => getOrCreate(wordsByValue, fieldValue ?? '', parseValue);
  };
  const parseFirstName = createFieldParser(firstName);
  const parseLastName = createFieldParser(lastName);
  const parseMiddleName = createFieldParser(middleName);

  return function getNameWords(colleague) {
    let firstNameWords = parseFirstName(colleague.firstName);
    let lastNameWords = parseLastName(colleague.lastName);
    if (areFieldsSwapped(firstNameWords[0]?.text, lastNameWords[0]?.text)) {
      firstNameWords = parseFirstName(colleague.lastName);
      lastNameWords = parseLastName(colleague.firstName);
    }
    return firstNameWords.concat(lastNameWords, parseMiddleName(colleague.middleName));
  };
}
