import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../themes';
import { PillButton } from '../buttons/PillButton';
import { Logo } from '../images/Logo';
import { LeaveConfirmation } from '../sheets/LeaveConfirmation';
import { ThemedText } from '../texts/ThemedText';

const MAX_WIDE_CONTENT_WIDTH = 1240;

interface ScreenLayoutProps {
  title: string;
  children: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** A sheet over the whole screen. */
  sheet?: ReactNode;
  /** Leaving then asks first. */
  hasUnsavedChanges?: boolean;
  isWide?: boolean;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
}

export function ScreenLayout({
  title,
  children,
  footer,
  sheet,
  hasUnsavedChanges = false,
  isWide = false,
  isScrollable = true,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const column = [styles.column, { maxWidth: isWide ? MAX_WIDE_CONTENT_WIDTH : MAX_CONTENT_WIDTH }];
  return (
    <View style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <View style={[column, styles.header]}>
            {navigation.canGoBack() ? (
              <PillButton
                label={t('common.back')}
                icon={ArrowLeft}
                variant="secondary"
                isCompact
                isLabelHidden
                onPress={navigation.goBack}
              />
            ) : (
              <Logo />
            )}
            <ThemedText variant="title" role="heading" style={styles.fill}>
              {title}
            </ThemedText>
          </View>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
        </SafeAreaView>
      </KeyboardAvoidingView>
      {sheet}
      <LeaveConfirmation isRequired={hasUnsavedChanges} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.large,
    gap: SPACING.medium,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.medium },
  content: { paddingBottom: SPACING.large },
  footer: { maxWidth: MAX_CONTENT_WIDTH, paddingVertical: SPACING.medium },
});
