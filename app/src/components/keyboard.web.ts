// A browser makes room for its keyboard itself. The library does nothing there, and would bring all of Reanimated.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
