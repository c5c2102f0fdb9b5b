export {hasNamesake} from './hasNamesake';
export {createNameIndex} from './nameIndex';
export {normalizeText} from './normalizeText';
export {PARSE_OUTCOME} from './parseOutcome';
export {parseTranscript} from './parseTranscript';
export {searchColleagues} from './searchColleagues';
