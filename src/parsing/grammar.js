/** A Russian name changes its ending with its role in the sentence: its grammatical case. */
export const CASE = {
  nominative: 'nominative', // Иван: the directory's form
  genitive: 'genitive', // у Ивана: "from Ivan"
  dative: 'dative', // Ивану: "to Ivan"
  accusative: 'accusative', // спроси Ивана: "ask Ivan"
  instrumental: 'instrumental', // с Иваном: "with Ivan"
};

/** The cases that can name a recipient. Every table of endings follows this order. */
export const ALL_CASES = Object.values(CASE);

export const GENDER = {male: 'male', female: 'female', unknown: 'unknown'};

/** `middleName` is the patronymic: Иванович, "son of Ivan". */
export const NAME_PART = {firstName: 'firstName', lastName: 'lastName', middleName: 'middleName'};

export function intersectCases(cases, otherCases) {
  return cases.filter(grammaticalCase => otherCases.includes(grammaticalCase));
}

export function hasSharedCase(cases, otherCases) {
  return cases.some(grammaticalCase => otherCases.includes(grammaticalCase));
}
