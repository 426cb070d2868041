// The library does nothing in a browser, yet it would bring Reanimated into the first load.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';
