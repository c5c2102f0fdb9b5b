import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {PERMISSION_STATUS} from '../services/permissionStatus';
import {selectIsAppActive} from '../store/app/appSlice';

async function resolvePermission(qrScanner) {
  const status = await qrScanner.getPermission();
  return status === PERMISSION_STATUS.undetermined ? qrScanner.requestPermission() : status;
}

/** Requests the camera permission, and reads it again whenever the app becomes active. */
export function useCameraPermission() {
  const {qrScanner} = useServices();
  const isAppActive = useSelector(selectIsAppActive);
  const [status, setStatus] = useState(PERMISSION_STATUS.undetermined);

  useEffect(() => {
    if (isAppActive) {
      resolvePermission(qrScanner).then(setStatus);
    }
  }, [isAppActive, qrScanner]);

  return status;
}
