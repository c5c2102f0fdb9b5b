// The limit of SFSpeechRecognitionRequest.contextualStrings.
export const MAX_HINT_COUNT = 100;
