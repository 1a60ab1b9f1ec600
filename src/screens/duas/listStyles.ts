import { StyleSheet } from 'react-native';

/** The margins of every list on the deep sheet. */
export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 20 },
});
