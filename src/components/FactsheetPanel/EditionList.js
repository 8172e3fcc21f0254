import { groups } from 'd3-array';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Touchable } from '..';
import { OtherLanguageButton } from './OtherLanguageButton';
import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';
import { COLORS } from '../../theme';
import { chooseFactsheet, listFileDetails } from '../../utils/factsheets';
import { joinCaption } from '../../utils/fundLabels';

function EditionRow({ edition, pendingFactsheet, onOpen }) {
  const locale = useLocale();
  const factsheet = chooseFactsheet(edition, locale.language);
  const isPending = factsheet === pendingFactsheet;
  return (
    <View style={styles.editionRow}>
      <Touchable aria-busy={isPending} onPress={() => onOpen(factsheet)} style={styles.edition}>
        <AppText variant="label" color="navy">
          {locale.formatDate(factsheet.date)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {joinCaption(listFileDetails(factsheet, locale))}
        </AppText>
      </Touchable>
      {isPending && <ActivityIndicator color={COLORS.navy} aria-hidden />}
      <OtherLanguageButton edition={edition} pendingFactsheet={pendingFactsheet} onOpen={onOpen} />
    </View>
  );
}

export function EditionList({ factsheets, ...rowProps }) {
  return (
    <View testID="editionList" style={styles.editionList}>
      {groups(factsheets, ({ date }) => date).map(([date, edition]) => (
        <EditionRow key={date} edition={edition} {...rowProps} />
      ))}
    </View>
  );
}
