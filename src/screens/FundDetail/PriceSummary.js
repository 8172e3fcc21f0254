import { View } from 'react-native';

import { AppText, Badge, DisplayFigure, Row } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { formatPercent, formatPrice, getChangeTone } from '../../utils/formatNumbers';
import { describeRiskClass, joinCaption } from '../../utils/fundLabels';

export function PriceSummary({ fund, schemeName }) {
  const { t, formatDate } = useLocale();
  const { nav, navDate, dailyChangePercent } = fund;
  return (
    <View accessible role="group" testID="priceSummary">
      {schemeName && <AppText color="onNavySecondary">{schemeName}</AppText>}
      <Row>
        <DisplayFigure color="gold">{nav ? formatPrice(nav) : t('funds.noPrice')}</DisplayFigure>
        {dailyChangePercent && (
          <Badge
            tone={getChangeTone(dailyChangePercent)}
            label={formatPercent(dailyChangePercent, { isSigned: true })}
          />
        )}
      </Row>
      <AppText variant="caption" color="onNavySecondary">
        {joinCaption([navDate && formatDate(navDate), describeRiskClass(fund, t)])}
      </AppText>
    </View>
  );
}
