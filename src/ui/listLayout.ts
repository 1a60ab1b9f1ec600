import { StyleSheet } from 'react-native';

/** How far beyond the viewport rows are mounted. Each such row adds to the cost of opening a list. */
export const DRAW_DISTANCE = 150;

/** The margins of every list on the deep sheet. */
export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: 12, paddingBottom: 20 },
});
