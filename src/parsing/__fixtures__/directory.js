import {createNameIndex, parseTranscript} from '..';

/** Builds a colleague from "first last [patronymic]", or from an object of fields. */
export function createColleague(description) {
  if (typeof description !== 'string') {
    const defaults = {middleName: null, department: null, position: null, active: true};
    return {id: `${description.firstName} ${description.lastName}`, ...defaults, ...description};
  }
  const [firstName, lastName, middleName = null] = description.split(' ');
  return createColleague({id: description, firstName, lastName, middleName});
}

export function createInactiveColleague(description) {
  return {...createColleague(description), id: `inactive ${description}`, active: false};
}

/** Indexes frozen colleagues, as the store supplies them. A colleague's id is the description. */
export function createTestIndex(descriptions) {
  return createNameIndex(Object.freeze(descriptions.map(createColleague).map(Object.freeze)));
}

/** Parses `transcript` against `descriptions`, and adds the `ids` of the candidates. */
export function parseWithDirectory(transcript, descriptions) {
  const result = parseTranscript(transcript, createTestIndex(descriptions));
  return {...result, ids: result.candidates.map(colleague => colleague.id)};
}
