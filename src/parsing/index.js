export {hasNamesake} from './hasNamesake';
export {hasMessageBegun} from './messageBody';
export {createNameIndex} from './nameIndex';
export {PARSE_OUTCOME} from './parseOutcome';
export {parseTranscript} from './parseTranscript';
export {searchColleagues} from './searchColleagues';
