import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackPress } from '../../hooks';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, usePalette } from '../../themes';
import { PillButton } from '../buttons/PillButton';
import { ThemedText } from '../texts/ThemedText';

export interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
}

/** An in-screen modal. Render it last in a view that fills the window. */
export function BottomSheet({ title, onClose, children, footer }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { scrim, surface } = usePalette();
  useBackPress(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    >
      <SafeAreaView style={styles.container}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { backgroundColor: surface }]}
        >
          <View style={[styles.section, styles.header]}>
            <ThemedText variant="title" role="heading" style={styles.title}>
              {title}
            </ThemedText>
            <PillButton
              label={t('common.close')}
              icon={X}
              variant="secondary"
              isCompact
              isLabelHidden
              onPress={onClose}
            />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: SPACING.medium,
    paddingVertical: SPACING.medium,
    gap: SPACING.medium,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  section: { paddingHorizontal: SPACING.large, gap: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
