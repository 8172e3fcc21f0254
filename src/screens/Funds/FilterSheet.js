import { Button, ChipGroup, Columns, FieldFrame, Sheet } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { RISK_CLASSES } from '../../utils/fundSearch';

export const NO_FILTERS = { schemeIds: [], riskClasses: [] };

export function FilterSheet({ schemes, filters, matchCount, onChange, onClose }) {
  const { t, localiseField } = useLocale();
  const riskOptions = [
    ...RISK_CLASSES.map((riskClass) => ({ value: riskClass, label: String(riskClass) })),
    { value: null, label: t('common.notRated') },
  ];
  return (
    <Sheet title={t('funds.filter.title')} onClose={onClose}>
      <FieldFrame label={t('funds.filter.scheme')}>
        <ChipGroup
          label={t('funds.filter.scheme')}
          options={schemes.map((scheme) => ({ value: scheme.id, label: localiseField(scheme, 'name') }))}
          value={filters.schemeIds}
          onChange={(schemeIds) => onChange({ ...filters, schemeIds })}
        />
      </FieldFrame>
      <FieldFrame label={t('funds.facts.riskClass')} hint={t('funds.filter.riskHint')}>
        <ChipGroup
          label={t('funds.facts.riskClass')}
          options={riskOptions}
          value={filters.riskClasses}
          onChange={(riskClasses) => onChange({ ...filters, riskClasses })}
        />
      </FieldFrame>
      <Columns minColumnWidth={150}>
        <Button variant="secondary" label={t('common.clearFilters')} onPress={() => onChange(NO_FILTERS)} />
        <Button label={t('funds.filter.apply', { fundCount: matchCount })} onPress={onClose} />
      </Columns>
    </Sheet>
  );
}
