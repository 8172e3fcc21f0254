import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Touchable } from '../../components';
import { FavouriteButton } from '../../components/FavouriteButton/FavouriteButton';
import { FundPrice } from '../../components/FundPrice/FundPrice';
import { useLocale } from '../../hooks/useLocale';
import { describeRiskClass } from '../../utils/fundLabels';

/** A price from before `latestPriceDate`, which the header shows, has its own date. */
export const FundRow = memo(function FundRow({ fund, latestPriceDate }) {
  const { t, formatDate, localiseField } = useLocale();
  const navigation = useNavigation();
  return (
    <View testID="fundRow" style={styles.row}>
      <Touchable onPress={() => navigation.navigate('FundDetail', { fundId: fund.id })} style={styles.fund}>
        <View style={styles.name}>
          <AppText variant="label">{localiseField(fund, 'name')}</AppText>
          <AppText variant="caption" color="secondary">
            {describeRiskClass(fund, t)}
          </AppText>
        </View>
        <View style={styles.price}>
          <FundPrice fund={fund} />
          {fund.navDate && fund.navDate !== latestPriceDate && (
            <AppText variant="caption" color="secondary">
              {formatDate(fund.navDate)}
            </AppText>
          )}
        </View>
      </Touchable>
      <FavouriteButton fund={fund} />
    </View>
  );
});
