import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BalanceCard } from './BalanceCard';
import { ShortcutsCard } from './ShortcutsCard';
import { SignInCard } from './SignInCard';
import { useHomeResource } from './useHomeResource';
import { IconButton, Logo, Screen } from '../../components';
import { AmountVisibilityButton } from '../../components/AmountVisibilityButton/AmountVisibilityButton';
import { FavouritesStrip } from '../../components/FavouritesStrip/FavouritesStrip';
import { GoalCard } from '../../components/GoalCard/GoalCard';
import { LatestNews } from '../../components/LatestNews/LatestNews';
import { NextSeminarCard } from '../../components/NextSeminarCard/NextSeminarCard';
import { selectIsMember } from '../../store/sessionSlice';

// Home stays mounted, and renders again whenever another screen requests the account or the funds.
const HomeCards = memo(function HomeCards() {
  return (
    <>
      <ShortcutsCard />
      <NextSeminarCard />
      <GoalCard />
      <FavouritesStrip />
      <LatestNews />
    </>
  );
});

export function HomeScreen() {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  const resource = useHomeResource();
  return (
    <Screen
      title={t('common.appName')}
      titleIcon={<Logo size={32} />}
      actions={
        <>
          <IconButton
            variant="header"
            icon="refresh"
            label={t('common.refresh')}
            isPending={resource.isFetching}
            onPress={resource.refetch}
          />
          {isMember && <AmountVisibilityButton />}
        </>
      }
      summary={isMember ? <BalanceCard /> : <SignInCard />}
      resource={resource}
    >
      <HomeCards />
    </Screen>
  );
}
