import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import ScreenLayout from '../components/layout/ScreenLayout';
import OpenSettingsButton from '../components/OpenSettingsButton';
import AttemptStatus from '../components/pairing/AttemptStatus';
import CameraOverlay from '../components/pairing/CameraOverlay';
import PairingAlert from '../components/pairing/PairingAlert';
import {useServices} from '../context/ServicesContext';
import {useCameraPermission} from '../hooks/useCameraPermission';
import {useCloseScreen} from '../hooks/useCloseScreen';
import {useColors} from '../hooks/useColors';
import {PERMISSION_STATUS} from '../services/permissionStatus';
import {selectIsAppActive} from '../store/app/appSlice';
import {pairingAttemptReset, selectIsPairingInProgress} from '../store/pairing/pairingAttemptSlice';
import {handleScannedCode} from '../store/pairing/pairingThunks';

// Scans the portal's QR code and shows how pairing goes.
const PairingScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const colors = useColors();
  const closeScreen = useCloseScreen();
  const {Viewfinder} = useServices().qrScanner;
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const isBusy = useSelector(selectIsPairingInProgress);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => navigation.setOptions({gestureEnabled: !isBusy}), [isBusy, navigation]);
  useEffect(() => () => dispatch(pairingAttemptReset()), [dispatch]);

  return (
    <ScreenLayout title={t('pairing.title')} onBack={closeScreen} isBackDisabled={isBusy}>
      <View style={[styles.camera, {backgroundColor: colors.cameraBackground}]}>
        {permission === PERMISSION_STATUS.granted && !hasCameraFailed ? (
          <Viewfinder
            isActive={isFocused && isAppActive}
            onCodeScanned={qrText => dispatch(handleScannedCode(qrText))}
            onError={() => setHasCameraFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <CameraOverlay>
          {permission === PERMISSION_STATUS.denied ? (
            <PairingAlert name="cameraDenied">
              <OpenSettingsButton />
            </PairingAlert>
          ) : null}
          {hasCameraFailed ? (
            <PairingAlert name="cameraFailed" onRetry={() => setHasCameraFailed(false)} />
          ) : (
            <AttemptStatus />
          )}
        </CameraOverlay>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  camera: {flex: 1},
});

export default PairingScreen;
