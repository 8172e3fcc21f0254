import { FlashList } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  IconButton,
  OptionRow,
  ResourceView,
  SearchField,
  SectionHeading,
  useScrollReset,
} from '..';
import { styles } from './styles';
import { HEADER_GRADIENT, SPACING } from '../../theme';
import { formatPrice } from '../../utils/formatNumbers';
import { describeRiskClass, joinCaption } from '../../utils/fundLabels';
import { groupByScheme, searchByName } from '../../utils/fundSearch';
import { FundsEmptyState } from '../FundsEmptyState/FundsEmptyState';

/** A full-screen fund list, open while it is mounted. Its search field is at the top, clear of the keyboard. */
export function FundPicker({ funds, fundId, onSelect, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const listRef = useScrollReset(query);
  const rows = groupByScheme(searchByName(funds.data?.items ?? [], query), funds.getSchemeName).flatMap(
    ({ title, items }) => [{ title }, ...items.map((fund) => ({ fund }))],
  );

  const renderRow = ({ item: { title, fund } }) => (
    <View style={styles.column}>
      {fund ? (
        <OptionRow
          title={funds.getFundName(fund.id)}
          subtitle={joinCaption([fund.nav && formatPrice(fund.nav), describeRiskClass(fund, t)])}
          isChecked={fund.id === fundId}
          onPress={() => onSelect(fund.id)}
          style={styles.option}
        />
      ) : (
        <SectionHeading title={title} style={styles.section} />
      )}
    </View>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('funds.chooseFund')}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.picker}>
        <LinearGradient {...HEADER_GRADIENT} style={[styles.header, { paddingTop: insets.top }]}>
          <View style={[styles.column, styles.headerContent]}>
            <View style={styles.titleBar}>
              <AppText variant="title" color="onNavy" role="heading" style={styles.title}>
                {t('funds.chooseFund')}
              </AppText>
              <IconButton variant="header" icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <SearchField label={t('funds.search')} value={query} onChange={setQuery} />
          </View>
        </LinearGradient>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={({ title, fund }) => fund?.id ?? `heading:${title}`}
          getItemType={({ fund }) => (fund ? 'fund' : 'heading')}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
          ListEmptyComponent={
            <View style={[styles.column, styles.section]}>
              <ResourceView resource={funds}>
                {() => <FundsEmptyState query={query} onClear={() => setQuery('')} />}
              </ResourceView>
            </View>
          }
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}
