import { accountRoutes, dataFileName } from '@mendshift/contract/accounts';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/components/ui/questions';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useSignOutMutation } from '@/features/auth/api';
import { signedOut } from '@/features/auth/sessionSlice';
import { useUser } from '@/features/auth/useUser';
import { useAppDispatch } from '@/redux/hooks';
import { saveDownload } from '@/services/download';
import { attempt, showSuccess } from '@/services/feedback';
import { useCheckDeletionMutation, useDeleteAccountMutation } from '../api';

export function DownloadDataRow(): ReactNode {
  const { t } = useTranslation();
  const download = (): Promise<void> =>
    saveDownload({ path: accountRoutes.exportData.path, name: dataFileName });

  return (
    <ActionRow
      icon="download"
      title={t('settings.download')}
      subtitle={t('settings.downloadHint')}
      work={download}
    />
  );
}

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [endSession] = useSignOutMutation();

  async function signOut(): Promise<void> {
    const agrees = await confirm({
      title: t('settings.signOut.question'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
    });
    if (!agrees) return;
    // The server must hear of it first, or this device would go on getting her pushes.
    await endSession().unwrap();
    dispatch(signedOut());
  }

  return (
    <ActionRow
      icon="log-out"
      title={t('settings.signOut.label')}
      work={signOut}
    />
  );
}

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [checkDeletion, { data: check, reset }] = useCheckDeletionMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  async function leave(): Promise<void> {
    const { blockedBy } = await checkDeletion().unwrap();
    if (blockedBy) return;
    const agrees = await confirm({
      title: t('settings.deletion.question'),
      message: t(`settings.deletion.${role}`),
      confirmLabel: t('settings.deletion.label'),
      cancelLabel: t('settings.deletion.keep'),
      danger: true,
    });
    if (!agrees) return;
    await deleteAccount().unwrap();
    dispatch(signedOut());
    showSuccess(t('settings.deletion.done'));
  }

  return (
    <>
      <ActionRow
        icon="trash-2"
        title={t('settings.deletion.label')}
        danger
        work={leave}
      />
      {check?.blockedBy && (
        <Dialog
          visible
          title={t('settings.deletion.blocked')}
          onClose={reset}
          footer={
            <Button label={t('settings.deletion.understood')} onPress={reset} />
          }
        >
          <Text variant="large" color="quiet">
            {t(`refusals.${check.blockedBy}`)}
          </Text>
        </Dialog>
      )}
    </>
  );
}

function ActionRow({
  work,
  ...row
}: ComponentProps<typeof ListRow> & { work: () => Promise<void> }): ReactNode {
  const [isWorking, setWorking] = useState(false);

  async function run(): Promise<void> {
    if (isWorking) return;
    setWorking(true);
    await work().finally(() => setWorking(false));
  }

  return (
    <ListRow
      {...row}
      trailing={isWorking && <Spinner />}
      onPress={() => void attempt(run)}
    />
  );
}
