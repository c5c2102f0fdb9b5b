import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';

// Long enough for a screen transition and for the guard against early taps.
const SETTLE_DURATION_MS = 400;
const TOUCH_ORIGIN = {identifier: 0, pageX: 200, pageY: 600};

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForTransition() {
  return advanceTime(SETTLE_DURATION_MS);
}

/** Runs `triggerEvent`, which drives a fake service, and lets the screen settle. */
export async function applyDeviceEvent(triggerEvent) {
  await act(async () => {
    triggerEvent();
    await jest.advanceTimersByTimeAsync(0);
  });
  await waitForTransition();
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}

async function pressElement(element) {
  await fireEvent.press(element);
  await advanceTime(0);
  await waitForTransition();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', {name}));
}

export function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Finger 0 holds the button; any other `identifier` is a second finger on the screen. */
export function fireTalkButtonEvent(eventName, {identifier = 0, offsetX = 0, offsetY = 0} = {}) {
  const touch = {
    identifier,
    pageX: TOUCH_ORIGIN.pageX + offsetX,
    pageY: TOUCH_ORIGIN.pageY + offsetY,
  };
  const touches = identifier === 0 ? [touch] : [touch, TOUCH_ORIGIN];
  return fireEvent(getButton('Микрофон'), eventName, {nativeEvent: {...touch, touches}});
}

/** Drags the Countdown screen `distance` points from its left edge, and lets go. */
export async function swipeBack({distance}) {
  await waitForTransition();
  const element = getButton('Отменить');
  const transitions = [
    {oldState: State.BEGAN, state: State.ACTIVE},
    {oldState: State.ACTIVE, state: State.END},
  ];
  for (const transition of transitions) {
    const nativeEvent = {...transition, translationX: distance, velocityX: 0};
    await fireEvent(element, 'handlerStateChange', {nativeEvent});
  }
  await waitForTransition();
  await waitForTransition();
}
