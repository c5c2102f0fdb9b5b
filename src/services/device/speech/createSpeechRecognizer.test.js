import {nativeFakes, resetNativeFakes} from '../../../../test/fakes/native';
import {createSpeechRecognizer} from './createSpeechRecognizer';

const {speech} = nativeFakes;
let recognizer;

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  resetNativeFakes();
  recognizer = createSpeechRecognizer();
});

function startSession(options) {
  const callbacks = {onAudioStart: jest.fn(), onTranscript: jest.fn()};
  return {...callbacks, ...recognizer.startRecognition({hints: [], ...callbacks, ...options})};
}

function startSessionWithAudio() {
  const session = startSession();
  speech.emitAudio();
  return session;
}

function startSessionWithText(text) {
  const session = startSessionWithAudio();
  speech.emitText(text);
  return session;
}

function stopAndEndAudio(session) {
  session.stopRecognition();
  jest.advanceTimersByTime(300);
}

function getResultOrPending(session) {
  return Promise.race([session.result, 'pending']);
}

describe('permissions', () => {
  test('reports both permissions', async () => {
    speech.permissions = {microphone: 'denied', speech: 'undetermined'};

    expect(await recognizer.getPermissions()).toEqual({
      microphone: 'denied',
      speech: 'undetermined',
    });
  });

  test('reports the answers to the prompts', async () => {
    speech.permissionsAfterRequest = {microphone: 'granted', speech: 'denied'};

    expect(await recognizer.requestPermissions()).toEqual({
      microphone: 'granted',
      speech: 'denied',
    });
  });
});

describe('start', () => {
  test('passes the hints to the native task', () => {
    startSession({hints: ['Иван Петров']});

    expect(speech.startedTasks).toEqual([{taskId: 1, hints: ['Иван Петров']}]);
  });

  test('passes at most 100 hints', () => {
    startSession({hints: Array(101).fill('Иван')});

    expect(speech.startedTasks[0].hints).toHaveLength(100);
  });

  test('does not call onAudioStart before the first buffer', () => {
    expect(startSession().onAudioStart).not.toHaveBeenCalled();
  });

  test('calls onAudioStart once', () => {
    const session = startSessionWithAudio();

    speech.emitAudio();

    expect(session.onAudioStart).toHaveBeenCalledTimes(1);
  });

  test('keeps listening until it is stopped', async () => {
    const session = startSessionWithAudio();

    jest.advanceTimersByTime(60000);

    expect(await getResultOrPending(session)).toBe('pending');
  });
});

describe('transcript', () => {
  test('reports the whole text across a pause', () => {
    const session = startSessionWithAudio();

    speech.emitText('Скажи Ивану', {isSegmentEnd: true});
    speech.emitText('привет');

    expect(session.onTranscript.mock.calls).toEqual([['Скажи Ивану'], ['Скажи Ивану привет']]);
  });

  test('does not report unchanged text', () => {
    const session = startSessionWithText('Скажи Ивану');

    speech.emitText('Скажи Ивану', {isSegmentEnd: true});

    expect(session.onTranscript).toHaveBeenCalledTimes(1);
  });
});

describe('stop', () => {
  test.each([
    [299, true],
    [300, false],
  ])('%i ms after the stop, isMicrophoneOpen is %s', (elapsedMs, expected) => {
    startSessionWithAudio().stopRecognition();

    speech.emitAudio();
    jest.advanceTimersByTime(elapsedMs);

    expect(speech.isMicrophoneOpen).toBe(expected);
  });

  test('does not extend the capture on a repeated stop', () => {
    const session = startSessionWithAudio();
    session.stopRecognition();
    jest.advanceTimersByTime(200);

    session.stopRecognition();
    jest.advanceTimersByTime(100);

    expect(speech.isMicrophoneOpen).toBe(false);
  });

  test('resolves with a final result that arrives before the timeout', async () => {
    const session = startSessionWithText('Встреча в');
    stopAndEndAudio(session);

    jest.advanceTimersByTime(999);
    speech.emitText('Встреча в три.', {isSegmentEnd: true});
    speech.emitEnd();

    expect(await session.result).toEqual({transcript: 'Встреча в три.', errorCode: null});
  });

  test('resolves with the partial result when no final result arrives in 1 s', async () => {
    const session = startSessionWithText('Встреча в три');
    stopAndEndAudio(session);

    jest.advanceTimersByTime(1000);

    expect(await session.result).toEqual({transcript: 'Встреча в три', errorCode: null});
  });

  test('resolves with no text and no error when nothing was said', async () => {
    const session = startSessionWithAudio();
    stopAndEndAudio(session);

    speech.emitEnd();

    expect(await session.result).toEqual({transcript: '', errorCode: null});
  });

  test('keeps the text when the task fails after the stop', async () => {
    const session = startSessionWithText('Встреча');
    stopAndEndAudio(session);

    speech.emitEnd('recognitionFailed');

    expect(await session.result).toEqual({transcript: 'Встреча', errorCode: 'recognitionFailed'});
  });

  test('resolves at once when stopped before the first buffer', async () => {
    const session = startSession();

    session.stopRecognition();

    expect(await session.result).toEqual({transcript: '', errorCode: null});
  });
});

describe('cancel', () => {
  test('resolves at once, with the text so far and no error', async () => {
    const session = startSessionWithText('Скажи');

    session.cancelRecognition();

    expect(await session.result).toEqual({transcript: 'Скажи', errorCode: null});
  });

  test('fires no callback afterwards', () => {
    const session = startSession();

    session.cancelRecognition();
    speech.emitAudio();
    speech.emitText('Скажи');

    expect(session.onAudioStart).not.toHaveBeenCalled();
    expect(session.onTranscript).not.toHaveBeenCalled();
  });

  test('drops a scheduled retry', () => {
    const session = startSession();
    speech.emitEnd('microphoneUnavailable');

    session.cancelRecognition();
    jest.runAllTimers();

    expect(speech.startedTasks).toHaveLength(1);
  });
});

describe('end without a stop', () => {
  test.each(['interrupted', 'microphoneUnavailable', 'recognitionFailed', null])(
    'reports text followed by the native code %s as interrupted',
    async errorCode => {
      const session = startSessionWithText('Скажи Ивану');

      speech.emitEnd(errorCode);

      expect(await session.result).toEqual({transcript: 'Скажи Ивану', errorCode: 'interrupted'});
    },
  );

  test.each(['permissionDenied', null])(
    'reports the native code %s at once when there is no text',
    async errorCode => {
      const session = startSession();

      speech.emitEnd(errorCode);

      expect(await session.result).toEqual({transcript: '', errorCode});
    },
  );
});

describe('retry', () => {
  test.each(['interrupted', 'microphoneUnavailable', 'onDeviceUnavailable', 'recognitionFailed'])(
    'starts another task 200 ms after %s',
    errorCode => {
      startSession({hints: ['Анна']});

      speech.emitEnd(errorCode);
      jest.advanceTimersByTime(200);

      expect(speech.startedTasks[1]).toEqual({taskId: 2, hints: ['Анна']});
    },
  );

  test('reports onDeviceUnavailable after one retry', async () => {
    const session = startSession();
    speech.emitEnd('onDeviceUnavailable');
    jest.advanceTimersByTime(200);

    speech.emitEnd('onDeviceUnavailable');

    expect(await session.result).toEqual({transcript: '', errorCode: 'onDeviceUnavailable'});
  });

  test('keeps the audio session active between tasks', () => {
    startSession();

    speech.emitEnd('microphoneUnavailable');

    expect(speech.isAudioSessionActive).toBe(true);
  });

  test('reports no error after a successful retry', async () => {
    const session = startSession();
    speech.emitEnd('microphoneUnavailable');
    jest.advanceTimersByTime(200);
    speech.emitAudio();
    speech.emitText('Привет');

    stopAndEndAudio(session);
    speech.emitEnd();

    expect(await session.result).toEqual({transcript: 'Привет', errorCode: null});
  });

  test('does not repeat onAudioStart when a route change restarts the microphone', () => {
    const session = startSessionWithAudio();

    speech.emitEnd('microphoneUnavailable');
    jest.advanceTimersByTime(200);
    speech.emitAudio();

    expect(session.onAudioStart).toHaveBeenCalledTimes(1);
  });

  test('does not retry 2.5 s after the start', async () => {
    const session = startSessionWithAudio();

    jest.advanceTimersByTime(2500);
    speech.emitEnd('recognitionFailed');

    expect(await session.result).toEqual({transcript: '', errorCode: 'recognitionFailed'});
  });

  test('reports the latest failure when stopped between tasks', async () => {
    const session = startSession();
    speech.emitEnd('microphoneUnavailable');

    session.stopRecognition();

    expect(await session.result).toEqual({transcript: '', errorCode: 'microphoneUnavailable'});
  });

  test('replaces a task that delivers no buffer in 2 s', () => {
    startSession();

    jest.advanceTimersByTime(2200);

    expect(speech.startedTasks).toHaveLength(2);
  });

  test('fails after 4.2 s when native code never answers', async () => {
    const session = startSession();

    jest.advanceTimersByTime(4200);

    expect(await session.result).toEqual({transcript: '', errorCode: 'microphoneUnavailable'});
  });
});

describe('consecutive sessions', () => {
  test('interrupts a session that is still running', async () => {
    const earlierSession = startSessionWithText('Скажи');

    startSession();

    expect(await earlierSession.result).toEqual({transcript: 'Скажи', errorCode: 'interrupted'});
  });

  test('ignores the events of an earlier session', async () => {
    startSession().cancelRecognition();
    const session = startSession();

    speech.emitAudio({taskId: 1});
    speech.emitText('Скажи', {taskId: 1});
    speech.emitEnd(null, {taskId: 1});

    expect(session.onAudioStart).not.toHaveBeenCalled();
    expect(session.onTranscript).not.toHaveBeenCalled();
    expect(await getResultOrPending(session)).toBe('pending');
  });

  test.each(['stopRecognition', 'cancelRecognition'])(
    'keeps the microphone open on %s of an earlier session',
    methodName => {
      const earlierSession = startSessionWithAudio();
      startSessionWithAudio();

      earlierSession[methodName]();
      jest.runAllTimers();

      expect(speech.isMicrophoneOpen).toBe(true);
    },
  );

  test('keeps the microphone open when the earlier session was still stopping', () => {
    startSessionWithAudio().stopRecognition();

    startSessionWithAudio();
    jest.runAllTimers();

    expect(speech.isMicrophoneOpen).toBe(true);
  });
});

describe('audio session', () => {
  test.each([
    ['a cancel', session => session.cancelRecognition()],
    ['a stop with no final result', session => session.stopRecognition()],
    ['a final result', () => speech.emitEnd()],
    ['an interruption', () => speech.emitEnd('interrupted')],
  ])('is released after %s', (description, endSession) => {
    const session = startSessionWithText('Скажи');

    endSession(session);
    jest.runAllTimers();

    expect(speech.isAudioSessionActive).toBe(false);
  });

  test('is released when every start fails', () => {
    startSession();

    jest.runAllTimers();

    expect(speech.isAudioSessionActive).toBe(false);
  });
});

describe('input level', () => {
  test.each([
    [0, 0],
    [0.001, 0],
    [0.0316, 0.5],
    [1, 1],
  ])('maps the amplitude %d to the level %d', (amplitude, expectedLevel) => {
    const listener = jest.fn();
    recognizer.subscribeToInputLevel(listener);
    startSession();

    speech.emitAudio({amplitude});

    expect(listener).toHaveBeenLastCalledWith(expect.closeTo(expectedLevel));
  });

  test('returns to 0 when the session ends', () => {
    const listener = jest.fn();
    recognizer.subscribeToInputLevel(listener);

    startSessionWithAudio().cancelRecognition();

    expect(listener).toHaveBeenLastCalledWith(0);
  });

  test('stops notifying after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = recognizer.subscribeToInputLevel(listener);

    unsubscribe();
    startSessionWithAudio();

    expect(listener).not.toHaveBeenCalled();
  });
});
