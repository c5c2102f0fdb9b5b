import {CommonActions, StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectHomeRequestCount} from '../store/app/appSlice';
import {DRAFT_STATUS} from '../store/draft/draftConstants';
import {selectDraftStatus} from '../store/draft/draftSelectors';
import {selectSender} from '../store/pairing/sender';
import {ROUTES} from './routes';

const ROUTE_BY_DRAFT_STATUS = {
  [DRAFT_STATUS.selectingRecipient]: ROUTES.chooseColleague,
  [DRAFT_STATUS.countdown]: ROUTES.countdown,
  [DRAFT_STATUS.paused]: ROUTES.countdown,
  [DRAFT_STATUS.editing]: ROUTES.edit,
};

function createStackState(firstRoute, draftRouteName) {
  const routes = draftRouteName ? [firstRoute, {name: draftRouteName}] : [firstRoute];
  return {index: routes.length - 1, routes};
}

/** Makes the stack follow the store, and returns the state that the stack starts with. */
export function useStoreNavigation(navigationRef) {
  const store = useStore();
  const draftRouteName = ROUTE_BY_DRAFT_STATUS[useSelector(selectDraftStatus)];
  const homeRequestCount = useSelector(selectHomeRequestCount);

  useEffect(() => {
    const {routes} = navigationRef.getRootState();
    const shownRouteName = routes.find(({name}) =>
      Object.values(ROUTE_BY_DRAFT_STATUS).includes(name),
    )?.name;
    if (shownRouteName !== draftRouteName) {
      navigationRef.dispatch(CommonActions.reset(createStackState(routes[0], draftRouteName)));
    }
  }, [draftRouteName, navigationRef]);

  useEffect(() => {
    if (homeRequestCount > 0) {
      navigationRef.dispatch(
        selectSender(store.getState())
          ? StackActions.popTo(ROUTES.mainTabs, {screen: ROUTES.dictate})
          : StackActions.popTo(ROUTES.welcome),
      );
    }
  }, [homeRequestCount, navigationRef, store]);

  return draftRouteName ? createStackState({name: ROUTES.mainTabs}, draftRouteName) : undefined;
}
