import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after it mounts. Without it, the second touch of a double tap lands on
 * whatever the first one revealed, and can add a cable or change the box unnoticed.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
