import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../base/Button';
import {ErrorBanner} from '../states/ErrorBanner';
import {Sheet} from './Sheet';

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}>;

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error = null,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      isDismissible={!isLoading}>
      {children}
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isLoading}
        onPress={onConfirm}
        className="mt-2"
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="tonal"
        isDisabled={isLoading}
        onPress={onClose}
      />
    </Sheet>
  );
}
