import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { panelColors, panelStyles } from './panelStyles';

export function DevPanel({ children }: { children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.overlay}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={panelStyles.text}>{isOpen ? '›' : 'Dev'}</Text>
      </Pressable>
      {/* Hidden and not unmounted, so that a replay continues behind the closed panel. */}
      <ScrollView
        style={[styles.panel, !isOpen && styles.hidden]}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  tab: {
    paddingHorizontal: 6,
    paddingVertical: 14,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: panelColors.selected,
  },
  panel: { width: 360, height: '100%', backgroundColor: panelColors.surface },
  hidden: { display: 'none' },
  content: { gap: 24, paddingHorizontal: 16, paddingVertical: 56 },
});
