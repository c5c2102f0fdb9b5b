import '@shopify/flash-list/jestSetup';
import {setUpTests} from 'react-native-reanimated';
import './fakeClock';

setUpTests();
