// A browser keeps the focused field on show by itself.
export { ScrollView as Scroller } from 'react-native';
