import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useDispatch, useSelector} from 'react-redux';
import NoticeHost from './components/layout/NoticeHost';
import RootNavigator from './navigation/RootNavigator';
import LaunchScreen from './screens/LaunchScreen';
import RecoveryScreen from './screens/RecoveryScreen';
import {selectHomeRequestCount, selectLaunchStatus} from './store/app/appSlice';
import {launchApp} from './store/app/launchApp';
import {subscribeToDevice} from './store/app/subscribeToDevice';
import {cancelDraft} from './store/draft/draftThunks';

function renderFallback({resetErrorBoundary}) {
  return <RecoveryScreen reason="renderFailed" onRetry={resetErrorBoundary} />;
}

// Launches the store, and shows the navigator once the stored state is loaded.
const AppContent = () => {
  const dispatch = useDispatch();
  const launchStatus = useSelector(selectLaunchStatus);
  const homeRequestCount = useSelector(selectHomeRequestCount);

  useEffect(() => {
    const unsubscribe = dispatch(subscribeToDevice());
    dispatch(launchApp());
    return unsubscribe;
  }, [dispatch]);

  if (launchStatus === 'loading') {
    return <LaunchScreen />;
  }
  if (launchStatus !== 'ready') {
    return <RecoveryScreen reason={launchStatus} onRetry={() => dispatch(launchApp())} />;
  }
  return (
    // No countdown may run behind the recovery screen: an error cancels the draft, and a quick
    // start brings the navigator back.
    <ErrorBoundary
      fallbackRender={renderFallback}
      onError={() => dispatch(cancelDraft())}
      resetKeys={[homeRequestCount]}>
      <RootNavigator />
      <NoticeHost />
    </ErrorBoundary>
  );
};

export default AppContent;
