import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { createNameSchema } from '../../utils/fieldSchemas';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { TextField } from '../Form/TextField';

/** Asks for a name that none of `namedRecords` has, then calls `onSave(name)` and `onClose`. */
export function NameDialog({ title, label, initialName = '', namedRecords, onSave, onClose }) {
  const { t } = useTranslation();
  const schema = object({ name: createNameSchema(namedRecords) });

  function saveName(values) {
    onSave(schema.cast(values).name);
    onClose();
  }

  return (
    <Formik
      initialValues={{ name: initialName }}
      validationSchema={schema}
      validateOnBlur={false}
      onSubmit={saveName}
    >
      {({ submitForm, isSubmitting }) => (
        <ConfirmDialog
          title={title}
          confirmButton={{ label: t('common.save'), isPending: isSubmitting, onPress: submitForm }}
          onCancel={onClose}
        >
          <TextField name="name" label={label} autoFocus enterKeyHint="done" onSubmitEditing={submitForm} />
        </ConfirmDialog>
      )}
    </Formik>
  );
}
