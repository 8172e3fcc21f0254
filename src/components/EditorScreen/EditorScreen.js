import { FormikProvider, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { SubmitButton } from './SubmitButton';
import { Card } from '../Card/Card';
import { DeleteButton } from '../DeleteButton/DeleteButton';
import { DiscardGuard } from '../Form/DiscardGuard';
import { Screen } from '../Screen/Screen';

/**
 * A screen that edits one record with the Formik fields in `children`.
 *
 * @param {Function} props.onSave Receives the values cast by `schema`. If it rejects, the form keeps its input.
 * @param {string} [props.disabledReason] Why the record cannot be saved at present.
 * @param {object} [props.deleteButton] The props of the header's DeleteButton.
 * @param {Function} props.onDone Leaves the screen after a save, whose result it receives, or a deletion.
 */
export function EditorScreen({
  title,
  initialValues,
  schema,
  onSave,
  disabledReason,
  deleteButton,
  onDone,
  children,
}) {
  const { t } = useTranslation();
  const [completion, setCompletion] = useState(null);
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values, { setStatus }) {
      // The button stays on screen during the closing transition.
      if (completion) return;
      setStatus(undefined);
      try {
        setCompletion({ result: await onSave(schema.cast(values)) });
      } catch (error) {
        setStatus({ error });
      }
    },
  });

  async function deleteRecord() {
    await deleteButton.onDelete();
    setCompletion({});
  }

  // Navigation waits for the render that removes DiscardGuard.
  const handleCompletion = useEffectEvent(() => onDone(completion.result));
  useEffect(() => {
    if (completion) handleCompletion();
  }, [completion]);

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        actions={deleteButton && <DeleteButton variant="header" {...deleteButton} onDelete={deleteRecord} />}
        footer={<SubmitButton label={t('common.save')} disabledReason={disabledReason} />}
      >
        <Card style={styles.fields}>{children}</Card>
      </Screen>
      {!completion && <DiscardGuard />}
    </FormikProvider>
  );
}
