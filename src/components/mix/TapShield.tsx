import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Swallows taps for a moment whenever `after` changes. The list is redrawn faster than a finger
 * bounces, so the second half of a double tap would otherwise play a different track.
 */
export function TapShield({ after }: { after: string | undefined }): ReactNode {
  const [settled, setSettled] = useState(after);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(after), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [after]);

  if (settled === after) return null;
  return <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
