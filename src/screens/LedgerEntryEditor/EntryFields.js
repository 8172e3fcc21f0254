import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { AmountField, ChipGroup, DateField, FieldFrame, SegmentedControl, TextField } from '../../components';
import { LEDGER_CATEGORY_ICONS } from '../../config/ledgerCategories';

const listCategories = (kind) => Object.keys(LEDGER_CATEGORY_ICONS[kind]);

export function EntryFields() {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext();
  const categories = listCategories(values.kind);

  function selectKind(kind) {
    if (kind !== values.kind) setValues({ ...values, kind, category: listCategories(kind)[0] });
  }

  return (
    <>
      <SegmentedControl
        label={t('planner.entry.kind')}
        options={Object.keys(LEDGER_CATEGORY_ICONS).map((value) => ({
          value,
          label: t(`planner.kinds.${value}`),
        }))}
        value={values.kind}
        onChange={selectKind}
      />
      <AmountField
        name="amount"
        label={t('planner.entry.amount')}
        hint={values.kind === 'fundBalance' && t('planner.entry.fundBalanceHint')}
      />
      {categories.length > 1 && (
        <FieldFrame label={t('planner.entry.category')}>
          <ChipGroup
            label={t('planner.entry.category')}
            options={categories.map((value) => ({ value, label: t(`planner.categories.${value}`) }))}
            value={values.category}
            onChange={(category) => setFieldValue('category', category)}
          />
        </FieldFrame>
      )}
      <DateField name="date" label={t('planner.entry.date')} />
      <TextField
        name="note"
        label={t('planner.entry.note')}
        multiline
        textAlignVertical="top"
        style={styles.note}
      />
    </>
  );
}
