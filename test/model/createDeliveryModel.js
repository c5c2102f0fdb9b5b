const COUNTDOWN_DURATION_MS = 3000;

/**
 * What the user has asked for, tracked without reading the store. Each dictation or edit has a
 * unique body, which identifies its message.
 */
export function createDeliveryModel() {
  const model = {
    isDemoMode: false,
    // null, or `{message, remainingMs}`; `remainingMs` is null while the draft is paused.
    draft: null,
    // `{body, recipientName, isDemo, isSubmitted, isDeleted}` entries.
    messages: [],

    createDraft(content) {
      const message = {...content, isDemo: model.isDemoMode, isSubmitted: false, isDeleted: false};
      model.messages.push(message);
      model.draft = {message, remainingMs: COUNTDOWN_DURATION_MS};
    },
    setCountdownRunning(isRunning) {
      if (model.draft) {
        model.draft.remainingMs = isRunning ? COUNTDOWN_DURATION_MS : null;
      }
    },
    submitDraft() {
      if (model.draft) {
        model.draft.message.isSubmitted = true;
      }
      model.clearDraft();
    },
    clearDraft() {
      model.draft = null;
    },
    advanceTime(durationMs) {
      if (model.draft?.remainingMs) {
        model.draft.remainingMs -= durationMs;
        if (model.draft.remainingMs <= 0) {
          model.submitDraft();
        }
      }
    },
  };
  return model;
}
