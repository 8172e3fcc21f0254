import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, ListRow, ResourceView, Row, SectionHeading } from '..';
import { styles } from './styles';
import { useFontScale } from '../../hooks/useFontScale';
import { useFunds } from '../../hooks/useFunds';
import { useLocale } from '../../hooks/useLocale';
import { selectFavourites } from '../../store/favouritesSlice';
import { FundPrice } from '../FundPrice/FundPrice';

const CARD_WIDTH = 164;

function FavouriteCard({ fund, name }) {
  const { formatDate } = useLocale();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  return (
    <Card
      onPress={() => navigation.navigate('FundDetail', { fundId: fund.id })}
      style={[styles.card, { width: CARD_WIDTH * fontScale }]}
    >
      <AppText variant="caption" weight="medium" style={styles.name}>
        {name}
      </AppText>
      <Row style={styles.price}>
        <FundPrice fund={fund} />
      </Row>
      {fund.navDate && (
        <AppText variant="caption" color="secondary">
          {formatDate(fund.navDate)}
        </AppText>
      )}
    </Card>
  );
}

function ChooseFundsCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card isList>
      <ListRow
        icon="star-outline"
        title={t('funds.favourites.emptyTitle')}
        subtitle={t('funds.favourites.emptyMessage')}
        onPress={() => navigation.navigate('Funds')}
      />
    </Card>
  );
}

function FavouriteCards({ favourites }) {
  const funds = useFunds();
  const favouriteFunds = favourites.flatMap(({ fundId }) => funds.findFund(fundId) ?? []);
  if (funds.data && favouriteFunds.length === 0) return <ChooseFundsCard />;
  return (
    <ResourceView resource={funds} skeletonCardCount={1}>
      {() => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          testID="carousel"
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {favouriteFunds.map((fund) => (
            <FavouriteCard key={fund.id} fund={fund} name={funds.getUniqueFundName(fund.id)} />
          ))}
        </ScrollView>
      )}
    </ResourceView>
  );
}

export function FavouritesStrip() {
  const { t } = useLocale();
  const favourites = useSelector(selectFavourites);
  return (
    <View style={styles.section}>
      <SectionHeading title={t('funds.favourites.title')} />
      {favourites.length > 0 ? <FavouriteCards favourites={favourites} /> : <ChooseFundsCard />}
    </View>
  );
}
