import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/hooks/usePlatform';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

interface PermissionPageProps {
  header: ReactNode;
  errorBanner: ReactNode;
  status: 'undetermined' | 'denied' | null;
  isRecognizing: boolean;
  onRequestAccess: () => void;
  onPickPhoto: () => void;
}

export function PermissionPage({
  header,
  errorBanner,
  status,
  isRecognizing,
  onRequestAccess,
  onPickPhoto,
}: PermissionPageProps): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  if (status === null) return <Screen header={header}>{null}</Screen>;

  const footer = (
    <>
      {errorBanner}
      {status === 'denied' ? (
        <Button
          icon="gear"
          label={t('common.openSettings')}
          onPress={() => void links.openSettings()}
        />
      ) : (
        <Button label={t('devices.scanner.requestAccess')} onPress={onRequestAccess} />
      )}
      <Button
        variant="secondary"
        icon="images"
        label={t('devices.scanner.pickPhoto')}
        isLoading={isRecognizing}
        onPress={onPickPhoto}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon={status === 'denied' ? 'video-slash' : 'camera'}
        title={t(`devices.scanner.permission.${status}.title`)}
        message={t(`devices.scanner.permission.${status}.message`)}
      />
    </Screen>
  );
}
