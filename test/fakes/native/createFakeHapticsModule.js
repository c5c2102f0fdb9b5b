// The native module of react-native-haptic-feedback.
export function createFakeHapticsModule() {
  const fake = {
    api: {
      trigger(type) {
        fake.triggeredTypes.push(type);
      },
    },

    resetState() {
      fake.triggeredTypes = [];
    },
  };
  return fake;
}
