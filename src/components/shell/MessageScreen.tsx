import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, Screen, Text } from '@/components/ui';
import { space } from '@/theme';

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  /** The technical cause, for whoever is asked to help. */
  cause?: unknown;
}

/** A whole screen that says why the app cannot go on, and what to do. */
export function MessageScreen({ cause, ...message }: MessageScreenProps): ReactNode {
  return (
    <Screen narrow title={message.title}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...message} />
        {cause instanceof Error && (
          <Text selectable variant="caption" color="faint" align="center" style={styles.cause}>
            {cause.message}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cause: { padding: space.lg },
});
