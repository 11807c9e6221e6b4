import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../src/App';

const MAX_PHONE_WIDTH = 600;

interface DevAppProps extends ComponentProps<typeof App> {
  /** The dev panel. */
  children: ReactNode;
}

/** Shows the app at a phone's size in a wide window, with the dev panel outside its screens. */
export function DevApp({ children, ...appProps }: DevAppProps): ReactNode {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={styles.window}>
      <View style={[styles.app, isWide && styles.phoneFrame]}>
        <App {...appProps} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center' },
  app: { flex: 1 },
  phoneFrame: {
    alignSelf: 'center',
    width: 390,
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: 32,
    boxShadow: '0 0 0 1px #3A3A3A',
  },
});
