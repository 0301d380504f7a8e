// react-native-modal listens for Android's back button everywhere, and react-native-web's stub logs an error for it.
export default { addEventListener: () => ({ remove: (): void => undefined }) };
