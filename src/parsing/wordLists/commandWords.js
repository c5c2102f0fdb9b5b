import {CASE} from '../grammar';
import {splitWords} from './splitWords';

// Every list in this file is model-labelled.

const {genitive, dative, accusative, instrumental} = CASE;

/** Command verbs in their familiar, polite and infinitive forms, with the case of the name. */
export const COMMAND_VERBS = [
  {
    // "Tell": «скажи Ивану»
    cases: [dative],
    words: splitWords(`
      скажи скажите сказать скажешь напиши напишите написать напишешь пиши передай передайте
      передать передашь сообщи сообщите сообщить ответь ответьте ответить напомни напомните
      напомнить доложи доложите черкни отпиши отпишись
    `),
  },
  {
    // "Send", which expects an object: «отправь Ивану сообщение»
    cases: [dative],
    expectsMessageNoun: true,
    words: splitWords('отправь отправьте отправить пошли пошлите послать отошли скинь скиньте'),
  },
  {
    // "Ask", which makes the body a question: «спроси Ивана», «уточни у Ивана»
    cases: [accusative],
    isQuestion: true,
    words: splitWords(`
      спроси спросите спросить уточни уточните уточнить узнай узнайте узнать выясни выясните
      поинтересуйся поинтересуйтесь
    `),
  },
  {
    // "Request", "warn", "notify": «предупреди Ивана»
    cases: [accusative],
    words: splitWords(`
      попроси попросите попросить предупреди предупредите предупредить уведоми уведомите уведомить
      извести известите оповести оповестите проинформируй проинформируйте
    `),
  },
  {
    // "Contact": «свяжись с Иваном»
    cases: [instrumental],
    words: splitWords('свяжись свяжитесь связаться'),
  },
];

/** A preposition overrides the verb's case: «спроси Анну», but «спроси у Анны». */
export const CASES_BY_PREPOSITION = new Map([
  ['у', [genitive]],
  ['для', [genitive]],
  ['с', [instrumental]],
  ['со', [instrumental]],
]);

/** "For", the one preposition that is a command without a verb: «для Ивана: встреча в три». */
export const RECIPIENT_PREPOSITION = 'для';

/** "Message": «отправь сообщение Ивану», «сообщение для Ивана». */
export const MESSAGE_NOUNS = new Set(splitWords('сообщение смс эсэмэску весточку'));

/** "Please", and the softening particle of «скажи-ка». */
export const POLITE_WORDS = new Set(splitWords('пожалуйста плиз ка'));

/** Words with no content before the name: «ну, слушай, можешь быстро написать Ивану». */
export const FILLER_WORDS = new Set(
  splitWords(`
    ну так а и э ээ эээ эм мм ммм эй ой вот ок окей ладно итак значит короче слушай слушайте алло
    сири весточка давай давайте теперь еще также тогда быстро быстренько срочно сейчас просто
    будь будьте добр добра добры другом ты вы бы можно надо нужно
    мне я хочу прошу новое короткое срочное текстовое письмо вопрос коллеге коллегу коллеги
    коллегой господину госпоже
  `),
);

/** "Not". It cancels a command («не пиши Ивану»), except in «не мог бы ты» (could you). */
export const NEGATION_WORD = 'не';
export const MODAL_VERBS = new Set(splitWords('можешь можете мог могла могли'));

/** "That", the conjunction between the name and the body. It also means "what". */
export const SEPARATOR_WORD = 'что';

/** Particles that form one word with «что», even when written apart: «что то» (something). */
export const SEPARATOR_PARTICLES = new Set(splitWords('то нибудь либо бы б ли же ж'));

/** After a verb, these show that it addresses the recipient: «напиши мне» (write to me). */
export const IMPERATIVE_COMPLEMENTS = new Set(
  splitWords('мне нам меня нас ему ей им всем как когда если где куда сколько во'),
);

/** Words that add, correct or resume a name: «Ивану и Анне», «Ивану, то есть Петру», «Ивану э Сидорову». */
export const RECIPIENT_CONNECTORS = new Set(
  splitWords(`
    и или либо а также еще плюс нет не ой стоп то есть вернее точнее лучше
    э ээ эээ эм мм ммм ну этому этой пожалуйста
  `),
);

/** "From", which describes the recipient in «Ивану из бухгалтерии» (to Ivan from accounting). */
export const QUALIFIER_PREPOSITION = 'из';

/** Words that only introduce a message: «чтобы» (so that), «о том, что» (about the fact that). */
export const BODY_CONNECTIVES = new Set(
  splitWords('что чтобы чтоб пусть пожалуйста о об про то том насчет'),
);
