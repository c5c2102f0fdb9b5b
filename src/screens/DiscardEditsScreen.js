import {useDispatch} from 'react-redux';
import ConfirmationSheet from '../components/sheet/ConfirmationSheet';
import {editsDiscarded} from '../store/draft/draftSlice';

// The sheet that confirms leaving Edit with unsaved text.
const DiscardEditsScreen = () => {
  const dispatch = useDispatch();
  return (
    <ConfirmationSheet translationKey="edit.discard" onConfirm={() => dispatch(editsDiscarded())} />
  );
};

export default DiscardEditsScreen;
