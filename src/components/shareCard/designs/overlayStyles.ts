import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spacedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
