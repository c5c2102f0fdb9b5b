import {useEffect} from 'react';
import {createEmitter} from './createEmitter';
import {createFakePermission} from './createFakePermission';

/** A camera that draws nothing. `showCode` delivers one frame to an active viewfinder. */
export function createFakeQrScanner() {
  const codeEmitter = createEmitter();
  const errorEmitter = createEmitter();
  const cameraPermission = createFakePermission();

  const Viewfinder = ({isActive, onCodeScanned, onError}) => {
    useEffect(
      () => (isActive ? codeEmitter.addListener(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );
    useEffect(() => errorEmitter.addListener(onError), [onError]);
    return null;
  };

  return {
    cameraPermission,
    showCode: codeEmitter.emitEvent,
    emitError: errorEmitter.emitEvent,

    getPermission: async () => cameraPermission.status,
    requestPermission: async () => cameraPermission.requestAccess(),
    Viewfinder,
  };
}
