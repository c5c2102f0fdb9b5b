import {VisionCamera} from 'react-native-vision-camera';
import {PERMISSION_STATUS} from '../permissionStatus';
import QrViewfinder from './QrViewfinder';

const PERMISSION_STATUS_BY_CAMERA_STATUS = {
  authorized: PERMISSION_STATUS.granted,
  denied: PERMISSION_STATUS.denied,
  restricted: PERMISSION_STATUS.denied,
  'not-determined': PERMISSION_STATUS.undetermined,
};

// Provides the camera permission and the view that scans QR codes.
export function createQrScanner() {
  return {
    async getPermission() {
      return PERMISSION_STATUS_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus];
    },

    async requestPermission() {
      const isGranted = await VisionCamera.requestCameraPermission();
      return isGranted ? PERMISSION_STATUS.granted : PERMISSION_STATUS.denied;
    },

    Viewfinder: QrViewfinder,
  };
}
