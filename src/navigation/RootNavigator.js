import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useColors} from '../hooks/useColors';
import ChooseColleagueScreen from '../screens/ChooseColleagueScreen';
import CountdownScreen from '../screens/CountdownScreen';
import DiscardEditsScreen from '../screens/DiscardEditsScreen';
import EditScreen from '../screens/EditScreen';
import FeedScreen from '../screens/FeedScreen';
import MessageDetailsScreen from '../screens/MessageDetailsScreen';
import PairingScreen from '../screens/PairingScreen';
import QuickStartHelpScreen from '../screens/QuickStartHelpScreen';
import UnpairScreen from '../screens/UnpairScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import {selectSender} from '../store/pairing/sender';
import {TRANSITION_DURATION_MS} from '../theme';
import MainTabs from './MainTabs';
import {ROUTES} from './routes';
import {useStoreNavigation} from './useStoreNavigation';

const Stack = createStackNavigator();

const TIMING_SPEC = {animation: 'timing', config: {duration: TRANSITION_DURATION_MS}};
const SLIDE_OPTIONS = {
  headerShown: false,
  cardStyle: {flex: 1},
  transitionSpec: {open: TIMING_SPEC, close: TIMING_SPEC},
};
// The fade preset's own back gesture is vertical.
const FADE_OPTIONS = {...SLIDE_OPTIONS, animation: 'fade', gestureDirection: 'horizontal'};
const SHEET_OPTIONS = {...FADE_OPTIONS, presentation: 'transparentModal', gestureEnabled: false};

// The one stack. Its set of screens depends on whether the user can dictate.
const RootNavigator = () => {
  const {background} = useColors();
  const isMotionReduced = useReducedMotion();
  const canDictate = useSelector(state => selectSender(state) !== null);
  const navigationRef = useNavigationContainerRef();
  const initialState = useStoreNavigation(navigationRef);
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );

  return (
    <NavigationContainer ref={navigationRef} initialState={initialState} theme={theme}>
      <Stack.Navigator screenOptions={isMotionReduced ? FADE_OPTIONS : SLIDE_OPTIONS}>
        {canDictate ? (
          <>
            <Stack.Screen name={ROUTES.mainTabs} component={MainTabs} options={FADE_OPTIONS} />
            <Stack.Screen
              name={ROUTES.countdown}
              component={CountdownScreen}
              options={FADE_OPTIONS}
            />
            <Stack.Screen name={ROUTES.edit} component={EditScreen} />
            <Stack.Screen name={ROUTES.quickStartHelp} component={QuickStartHelpScreen} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
              <Stack.Screen name={ROUTES.chooseColleague} component={ChooseColleagueScreen} />
              <Stack.Screen name={ROUTES.discardEdits} component={DiscardEditsScreen} />
              <Stack.Screen name={ROUTES.unpair} component={UnpairScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name={ROUTES.welcome} component={WelcomeScreen} options={FADE_OPTIONS} />
            <Stack.Screen name={ROUTES.unpairedFeed} component={FeedScreen} />
          </>
        )}
        <Stack.Screen name={ROUTES.pairing} component={PairingScreen} />
        <Stack.Screen
          name={ROUTES.messageDetails}
          // A new key closes the sheet when a retry from it ends the pairing.
          navigationKey={String(canDictate)}
          component={MessageDetailsScreen}
          options={SHEET_OPTIONS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
