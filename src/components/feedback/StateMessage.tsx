import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, usePalette, type ColorName } from '../../themes';
import { ThemedIcon } from '../images/ThemedIcon';
import { ThemedText } from '../texts/ThemedText';

interface StateMessageProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** An empty, blocked or failed state, and what to do next. */
export function StateMessage({
  icon,
  color = 'secondaryText',
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <View style={[styles.badge, { backgroundColor: usePalette().row }]}>
        <ThemedIcon icon={icon} color={color} size={48} />
      </View>
      <ThemedText variant="title" role="heading" isCentered>
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="secondaryText" isCentered>
          {message}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

export function FullScreenMessage(props: StateMessageProps): ReactElement {
  return (
    <ScrollView
      role="alert"
      style={{ backgroundColor: usePalette().background }}
      contentContainerStyle={styles.screen}
    >
      <StateMessage color="warning" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center' },
  message: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.medium,
    padding: SPACING.large,
  },
  badge: { padding: SPACING.large, borderRadius: RADIUS.pill },
});
