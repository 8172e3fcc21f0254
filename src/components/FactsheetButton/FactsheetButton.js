import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Badge, Icon, showToast, Touchable } from '..';
import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';
import { useOpenFactsheet } from '../../hooks/useOpenFactsheet';
import { selectHasNewEdition } from '../../store/factsheetsSlice';
import { COLORS } from '../../theme';
import { chooseFactsheet, describeFactsheet } from '../../utils/factsheets';
import { FactsheetErrorDialog } from '../FactsheetErrorDialog/FactsheetErrorDialog';

function StatusIcon({ factsheet, isPending }) {
  if (isPending) return <ActivityIndicator color={COLORS.navy} aria-hidden />;
  return (
    <Icon
      name={factsheet ? 'file-document-outline' : 'file-clock-outline'}
      color={factsheet ? 'navy' : 'secondary'}
      size={20}
    />
  );
}

function IconContent({ factsheet, isPending, isNew }) {
  const { t } = useLocale();
  return (
    <>
      <View>
        <StatusIcon factsheet={factsheet} isPending={isPending} />
        {isNew && <View style={styles.newMarker} />}
      </View>
      {factsheet?.pageNumber && (
        <AppText variant="caption" color="navy">
          {t('factsheets.shortPage', { pageNumber: factsheet.pageNumber })}
        </AppText>
      )}
    </>
  );
}

function TextContent({ factsheet, isPending, isNew, details }) {
  const { t } = useLocale();
  return (
    <>
      <StatusIcon factsheet={factsheet} isPending={isPending} />
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="label" color={factsheet ? 'navy' : 'secondary'}>
            {t('factsheets.factsheet')}
          </AppText>
          {isNew && <Badge tone="warning" label={t('factsheets.new')} />}
        </View>
        <AppText variant="caption" color="secondary">
          {details}
        </AppText>
      </View>
    </>
  );
}

/** Opens the newest factsheet of `fund`, an item of `GET /funds`, in one tap. */
export function FactsheetButton({ fund, isIconOnly }) {
  const locale = useLocale();
  const { t, language, localiseField } = locale;
  const { open, pendingFactsheet, failure } = useOpenFactsheet();
  const isNew = useSelector((state) => selectHasNewEdition(state, fund));
  const factsheet = chooseFactsheet(fund.latestFactsheets, language);
  const fundName = localiseField(fund, 'name');
  const details = factsheet ? describeFactsheet(factsheet, locale) : t('factsheets.notAvailable');
  const labelParts = [t('factsheets.ofFund', { fundName }), isNew && t('factsheets.new'), details];
  const Content = isIconOnly ? IconContent : TextContent;

  function handlePress() {
    if (factsheet) open({ fundId: fund.id, factsheet });
    else showToast(t('factsheets.notAvailableMessage', { fundName }), { tone: 'info' });
  }

  return (
    <>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-busy={Boolean(pendingFactsheet)}
        onPress={handlePress}
        style={isIconOnly ? styles.iconButton : styles.textButton}
      >
        <Content
          factsheet={factsheet}
          isPending={Boolean(pendingFactsheet)}
          isNew={isNew}
          details={details}
        />
      </Touchable>
      <FactsheetErrorDialog failure={failure} />
    </>
  );
}
