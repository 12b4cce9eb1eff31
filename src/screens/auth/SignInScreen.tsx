import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeForm } from '../../components/auth/CodeForm';
import { PasswordForm, type SignInTarget } from '../../components/auth/PasswordForm';
import { Button, Column, Gradient, Logo, Text } from '../../components/ui';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useLayout } from '../../hooks/common/useLayout';
import { useSignIn } from '../../hooks/session/useSignIn';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { setLanguage } from '../../stores/settingsStore';
import { colors, shadows, spacing } from '../../theme';

const PANEL_RADIUS = 28;

export function SignInScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { isTablet, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const { initialServerUrl } = useSignIn();
  const [target, setTarget] = useState<SignInTarget>({ serverUrl: initialServerUrl, email: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);
  useBackButton(isCodeSent, () => setIsCodeSent(false));

  function showCodeForm(codeTarget: SignInTarget): void {
    setTarget(codeTarget);
    setIsCodeSent(true);
  }

  return (
    <Gradient name={isWide ? 'ocean' : 'oceanExtended'} direction="vertical" style={styles.fill}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            isTablet && styles.centered,
            isWide && styles.sideBySide,
          ]}
        >
          <Column
            gap="sm"
            align="center"
            justify="center"
            style={[styles.brand, { marginTop: insets.top }, !isTablet && styles.content]}
          >
            <Logo size={84} />
            <Text variant="title" color={colors.textInverse}>
              {t('common.appName')}
            </Text>
            <Text color={colors.textInverse}>{t('auth.tagline')}</Text>
          </Column>
          <Column
            gap="lg"
            style={[
              styles.panel,
              isTablet
                ? styles.floatingPanel
                : {
                    paddingBottom: insets.bottom + spacing.sm,
                    paddingHorizontal: Math.max(insets.left, insets.right, spacing.xl),
                  },
            ]}
          >
            {isCodeSent ? (
              <CodeForm target={target} onUsePassword={() => setIsCodeSent(false)} />
            ) : (
              <PasswordForm target={target} onCodeSent={showCodeForm} />
            )}
            {LANGUAGE_OPTIONS.filter(({ value }) => value !== i18n.language).map(
              ({ value, label }) => (
                <Button
                  key={value}
                  variant="link"
                  label={label}
                  onPress={() => setLanguage(value)}
                />
              ),
            )}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xl },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-evenly' },
  // The width keeps the form in place when the language changes.
  brand: { minWidth: 300, padding: spacing.xl },
  panel: {
    padding: spacing.xl,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.surface,
  },
  floatingPanel: {
    width: 440,
    paddingBottom: spacing.md,
    borderRadius: PANEL_RADIUS,
    boxShadow: shadows.raised,
  },
});
