import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Button } from './button';
import { ButtonRow } from './button-row';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  /** Also called by Android Back. */
  onCancel: () => void;
}

/** Confirms a destructive action. Visible while mounted on the focused screen. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <View accessibilityViewIsModal onAccessibilityEscape={onCancel} style={styles.dialog}>
          <AppText variant="subtitle" role="heading">
            {title}
          </AppText>
          <AppText colour="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  scrim: { backgroundColor: colours.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
  message: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
}));
