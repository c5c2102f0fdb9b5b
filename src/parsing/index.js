export {createNameIndex, hasNamesake, searchColleagues} from './nameIndex';
export {normalizeText} from './normalizeText';
export {PARSE_OUTCOME} from './parseOutcome';
export {parseTranscript} from './parseTranscript';
