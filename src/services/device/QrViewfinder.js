import {Camera, useObjectOutput} from 'react-native-vision-camera';

// A new array on each render would recreate the output and reconfigure the camera.
const SCANNED_TYPES = ['qr'];

// Shows the back camera and calls `onCodeScanned` for each frame that contains a QR code.
const QrViewfinder = ({isActive, onCodeScanned, onError, style}) => {
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(object => object.value);
      if (code) {
        onCodeScanned(code.value);
      }
    },
  });

  return (
    <Camera
      device="back"
      isActive={isActive}
      onError={onError}
      orientationSource="interface"
      outputs={[objectOutput]}
      style={style}
    />
  );
};

export default QrViewfinder;
