import {useDispatch} from 'react-redux';
import ConfirmationSheet from '../components/sheet/ConfirmationSheet';
import {unpairDevice} from '../store/pairing/unpairingThunks';

// The sheet that confirms unpairing.
const UnpairScreen = () => {
  const dispatch = useDispatch();
  return (
    <ConfirmationSheet
      translationKey="settings.unpairConfirmation"
      onConfirm={() => dispatch(unpairDevice())}
    />
  );
};

export default UnpairScreen;
