import { StyleSheet } from 'react-native';

/** Blue and in the system font, so that nobody takes the panel for a part of the app. */
export const panelColors = { surface: '#101826', control: '#22304A', selected: '#2563EB' };

export const panelStyles = StyleSheet.create({
  section: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  heading: { color: '#FFFFFF', fontSize: 15, fontWeight: '700' },
  text: { color: '#F1F5F9', fontSize: 13 },
  hint: { color: '#A8B5C9', fontSize: 12 },
  error: { color: '#FCA5A5', fontSize: 12 },
});
