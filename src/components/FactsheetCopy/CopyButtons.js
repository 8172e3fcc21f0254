import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { DeleteButton, IconButton } from '..';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { removeCopy, saveCopy, shareCopy } from '../../store/factsheetCopyThunks';
import { selectSavedCopy } from '../../store/factsheetsSlice';

export function RemoveCopyButton({ copy, ...buttonProps }) {
  const { t, formatDate, localiseField } = useLocale();
  const dispatch = useDispatch();
  return (
    <DeleteButton
      question={t('factsheets.saved.removeTitle')}
      message={t('factsheets.saved.removeMessage', {
        name: localiseField(copy, 'name'),
        date: formatDate(copy.date),
      })}
      confirmLabel={t('factsheets.saved.confirmRemove')}
      onDelete={() => dispatch(removeCopy(copy.id))}
      {...buttonProps}
    />
  );
}

/** Saves `copy` or, once it is saved, removes it. */
export function SaveCopyButton({ copy, ...buttonProps }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const savedCopy = useSelector((state) => selectSavedCopy(state, copy.id));
  const { run, isPending } = useAsyncAction(async () => {
    if (await dispatch(saveCopy(copy)))
      AccessibilityInfo.announceForAccessibility(t('factsheets.saved.confirmation'));
  });
  if (savedCopy)
    return <RemoveCopyButton copy={savedCopy} label={t('factsheets.saved.remove')} {...buttonProps} />;
  return (
    <IconButton
      icon="tray-arrow-down"
      label={t('factsheets.save')}
      isPending={isPending}
      onPress={run}
      {...buttonProps}
    />
  );
}

export function ShareCopyButton({ copy, ...buttonProps }) {
  const dispatch = useDispatch();
  const { run, isPending } = useAsyncAction(() => dispatch(shareCopy(copy)));
  return <IconButton icon="share-variant-outline" isPending={isPending} onPress={run} {...buttonProps} />;
}
