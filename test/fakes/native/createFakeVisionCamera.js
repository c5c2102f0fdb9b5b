import {useEffect} from 'react';
import {View} from 'react-native';

// The exports of react-native-vision-camera, whose Nitro objects cannot be created under Jest.
// `cameraProps` holds the props of the mounted camera, or null.
export function createFakeVisionCamera() {
  const Camera = props => {
    useEffect(() => {
      fake.cameraProps = props;
      return () => {
        fake.cameraProps = null;
      };
    }, [props]);
    return <View style={props.style} testID="camera" />;
  };

  const fake = {
    api: {
      Camera,
      useObjectOutput: options => options,
      VisionCamera: {
        get cameraPermissionStatus() {
          return fake.permissionStatus;
        },
        async requestCameraPermission() {
          fake.permissionStatus = fake.permissionStatusAfterRequest;
          return fake.permissionStatus === 'authorized';
        },
      },
    },

    // Delivers one frame with a QR code for each value. An inactive camera delivers nothing.
    scanCodes(...values) {
      if (fake.cameraProps?.isActive) {
        const [output] = fake.cameraProps.outputs;
        output.onObjectsScanned(values.map(value => ({type: 'qr', value})));
      }
    },

    emitError(error) {
      fake.cameraProps.onError(error);
    },

    resetState() {
      fake.cameraProps = null;
      fake.permissionStatus = 'authorized';
      fake.permissionStatusAfterRequest = 'authorized';
    },
  };
  return fake;
}
