/** On a phone, FlashList's own row serves. */
export { View as ListCell } from 'react-native';
