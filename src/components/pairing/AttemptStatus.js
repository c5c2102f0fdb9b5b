import {useDispatch, useSelector} from 'react-redux';
import {PORTAL_ERROR} from '../../services/portal/PortalError';
import {selectPairingAttempt} from '../../store/pairing/pairingAttemptSlice';
import {retryPairing} from '../../store/pairing/pairingThunks';
import PairingAlert from './PairingAlert';
import PairingProgress from './PairingProgress';

// The progress of the pairing attempt, or the reason why it failed.
const AttemptStatus = () => {
  const dispatch = useDispatch();
  const {step, scanErrorCode, requestError} = useSelector(selectPairingAttempt);
  const errorCode = scanErrorCode ?? requestError?.code;
  const retryRequest = () => dispatch(retryPairing());

  if (!errorCode) {
    return step ? <PairingProgress step={step} /> : null;
  }
  switch (errorCode) {
    case PORTAL_ERROR.cloudEdition:
    case PORTAL_ERROR.expiredCode:
    case PORTAL_ERROR.invalidCode:
    case PORTAL_ERROR.storageFailed:
    case PORTAL_ERROR.unsupportedVersion:
      return <PairingAlert name={errorCode} />;
    case PORTAL_ERROR.timeout:
    case PORTAL_ERROR.unexpectedResponse:
    case PORTAL_ERROR.unreachable:
      return <PairingAlert name="unreachable" onRetry={retryRequest} />;
    default:
      return (
        <PairingAlert
          name="rejected"
          serverMessage={requestError.serverMessage}
          onRetry={retryRequest}
        />
      );
  }
};

export default AttemptStatus;
