import { SPOKEN_LANGUAGES } from '@banyan/domain/seminars';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, ChipGroup, Columns, OptionRow, Sheet } from '../../components';
import { NO_FILTERS } from '../../utils/seminarLists';

const FORMATS = ['all', 'inPerson', 'online'];

function ChipField({ label, ...chipProps }) {
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <ChipGroup label={label} {...chipProps} />
    </View>
  );
}

export function FilterSheet({ filters, matchCount, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('seminars.filters.title')} onClose={onClose}>
      <ChipField
        label={t('seminars.filters.format')}
        options={FORMATS.map((value) => ({ value, label: t(`seminars.formats.${value}`) }))}
        value={filters.format}
        onChange={(format) => onChange({ ...filters, format })}
      />
      <ChipField
        label={t('seminars.detail.spokenLanguage')}
        options={SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`seminars.spokenLanguages.${value}`) }))}
        value={filters.spokenLanguages}
        onChange={(spokenLanguages) => onChange({ ...filters, spokenLanguages })}
      />
      <OptionRow
        role="switch"
        title={t('seminars.filters.hasSeats')}
        subtitle={t('seminars.filters.hasSeatsHint')}
        isChecked={filters.hasSeats}
        onPress={() => onChange({ ...filters, hasSeats: !filters.hasSeats })}
      />
      <Columns minColumnWidth={150}>
        <Button variant="secondary" label={t('common.clearFilters')} onPress={() => onChange(NO_FILTERS)} />
        <Button label={t('seminars.filters.show', { count: matchCount })} onPress={onClose} />
      </Columns>
    </Sheet>
  );
}
