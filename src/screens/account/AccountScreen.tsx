import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSignedInAccount } from '../../state/account/account';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/ScrollContent';
import { StackScreen } from '../../ui/StackScreen';
import { SubscriptionCard } from '../subscription/SubscriptionCard';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { GuestCard } from './GuestCard';
import { SignOutDialog } from './SignOutDialog';
import { SyncBanners } from './SyncBanners';
import { SyncCard } from './SyncCard';
import { SyncScopeCard } from './SyncScopeCard';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const account = useAppSelector(selectSignedInAccount);
  const isExpired = useAppSelector((state) => state.account.status === 'expired');
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <StackScreen title={t('title')}>
      {/* The key scrolls back to the top after a sign-out. */}
      <ScrollContent key={account?.id}>
        {isExpired && <Banner icon="account-clock-outline" message={t('guest.expired')} />}
        {account ? <SyncCard email={account.email} /> : <GuestCard />}
        <SyncBanners />
        <SyncScopeCard />
        <SubscriptionCard />
        {account && (
          <ListCard>
            <Row icon="logout" title={t('signOut.title')} onPress={() => setOpenDialog('signOut')} />
            <Row
              icon="account-remove-outline"
              title={t('deletion.title')}
              onPress={() => setOpenDialog('deletion')}
            />
          </ListCard>
        )}
      </ScrollContent>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </StackScreen>
  );
}
