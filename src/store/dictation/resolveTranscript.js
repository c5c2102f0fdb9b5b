import {hasMessageBegun, PARSE_OUTCOME} from '../../parsing';
import {SPEECH_ERROR} from '../../services/speechError';
import {ABORT_REASON, DRAFT_STATUS, PAUSE_REASON, STOP_REASON} from '../draft/draftConstants';
import {selectDraft, selectParsedTranscript} from '../draft/draftSelectors';
import {
  candidatesOffered,
  listeningAborted,
  transcriptChanged,
  transcriptParsed,
} from '../draft/draftSlice';
import {setRecipient} from '../draft/draftThunks';
import {selectLastMessagedTimes} from '../messages/messageSelectors';

function getAbortReason(stopReason) {
  return stopReason === STOP_REASON.interrupted
    ? SPEECH_ERROR.interrupted
    : ABORT_REASON.nothingHeard;
}

function getPauseReason({outcome, hasCommand, body}, stopReason) {
  if (outcome === PARSE_OUTCOME.unconfirmed) {
    return PAUSE_REASON.unconfirmed;
  }
  switch (stopReason) {
    case STOP_REASON.user:
      return null;
    case STOP_REASON.silence:
      // Without a command word, the phrase may be overheard conversation.
      if (!hasCommand) {
        return PAUSE_REASON.noCommand;
      }
      return hasMessageBegun(body) ? null : PAUSE_REASON.interrupted;
    case STOP_REASON.timeLimit:
      return PAUSE_REASON.timeLimit;
    default:
      return PAUSE_REASON.interrupted;
  }
}

// Agreement with the spoken form comes first; recency orders only the candidates of equal rank.
function sortCandidates({candidates, candidateRanks}, lastMessagedTimes) {
  return candidates
    .map((colleague, index) => {
      const lastMessagedAt = lastMessagedTimes.get(colleague.id) ?? null;
      const recency = lastMessagedAt ? Date.parse(lastMessagedAt) : 0;
      return {colleague, lastMessagedAt, recency, rank: candidateRanks[index]};
    })
    .sort((first, second) => first.rank - second.rank || second.recency - first.recency);
}

/** Turns the final result of a recognition session into the next draft status. */
export const resolveTranscript =
  ({transcript, errorCode}) =>
  (dispatch, getState) => {
    const stopReason = errorCode ? STOP_REASON.interrupted : selectDraft(getState()).stopReason;
    if (transcript.trim() === '') {
      dispatch(listeningAborted(errorCode ?? getAbortReason(stopReason)));
      return;
    }

    dispatch(transcriptChanged(transcript));
    const parsed = selectParsedTranscript(getState());
    dispatch(
      transcriptParsed({body: parsed.body, pauseReason: getPauseReason(parsed, stopReason)}),
    );

    if (parsed.outcome === PARSE_OUTCOME.matched || parsed.outcome === PARSE_OUTCOME.unconfirmed) {
      dispatch(setRecipient(parsed.candidates[0]));
      return;
    }
    const isAmbiguous = parsed.outcome === PARSE_OUTCOME.ambiguous;
    dispatch(
      candidatesOffered({
        status: isAmbiguous ? DRAFT_STATUS.selectingRecipient : DRAFT_STATUS.notFound,
        candidates: sortCandidates(parsed, selectLastMessagedTimes(getState())),
      }),
    );
  };
