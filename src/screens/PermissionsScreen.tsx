import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/common/Button';
import {PageLayout} from '../components/settings/PageLayout';
import {PermissionCard} from '../components/settings/PermissionCard';
import {PERMISSION_NAMES} from '../domain/permissionState';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectPermissions} from '../redux/slices/deviceSlice';
import {
  openSystemSettings,
  requestBasicPermissions,
} from '../redux/thunks/deviceThunks';

export function PermissionsScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {location, motion} = useAppSelector(selectPermissions);
  // The system settings list a permission only after the app has asked for it.
  const needsPrompt = location === 'undetermined' || motion === 'undetermined';

  return (
    <PageLayout
      title={t('settings.permissions.title')}
      description={t('settings.permissions.description')}>
      {PERMISSION_NAMES.map(name => (
        <PermissionCard
          key={name}
          name={name}
          missingText={t('settings.permissions.missing')}
        />
      ))}
      <Button
        label={t(needsPrompt ? 'common.continue' : 'common.openSettings')}
        onPress={() =>
          dispatch(
            needsPrompt ? requestBasicPermissions() : openSystemSettings(),
          )
        }
      />
    </PageLayout>
  );
}
