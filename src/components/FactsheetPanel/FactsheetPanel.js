import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Badge, Button, IconTile, Row, TextButton } from '..';
import { CopyStatus } from './CopyStatus';
import { EditionList } from './EditionList';
import { OtherLanguageButton } from './OtherLanguageButton';
import { styles } from './styles';
import { useLocale } from '../../hooks/useLocale';
import { useOpenFactsheet } from '../../hooks/useOpenFactsheet';
import { selectHasNewEdition } from '../../store/factsheetsSlice';
import { createCopy } from '../../utils/factsheetCopies';
import { chooseFactsheet, describeFactsheet } from '../../utils/factsheets';
import { SaveCopyButton, ShareCopyButton } from '../FactsheetCopy/CopyButtons';
import { DownloadStatus } from '../FactsheetCopy/DownloadStatus';
import { FactsheetErrorDialog } from '../FactsheetErrorDialog/FactsheetErrorDialog';

function Summary({ fund, factsheet }) {
  const locale = useLocale();
  const { t } = locale;
  const isNew = useSelector((state) => selectHasNewEdition(state, fund));
  return (
    <View style={styles.summary}>
      <IconTile
        icon={factsheet ? 'file-pdf-box' : 'file-clock-outline'}
        tone={factsheet ? 'info' : 'neutral'}
      />
      <View style={styles.fill}>
        <View style={styles.title}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {t('factsheets.cardTitle')}
          </AppText>
          {isNew && <Badge tone="warning" label={t('factsheets.new')} />}
        </View>
        <AppText variant="caption" color="secondary">
          {factsheet ? describeFactsheet(factsheet, locale) : t('factsheets.notAvailable')}
        </AppText>
      </View>
    </View>
  );
}

/**
 * The newest factsheet of `fund` with all of its actions, as the content of a Card or a Sheet. It lists the
 * earlier editions once `fund` is a response of `GET /funds/{id}`. `funds` is the result of `useFunds`.
 */
export function FactsheetPanel({ fund, funds }) {
  const { t, language } = useLocale();
  const { open, pendingFactsheet, failure } = useOpenFactsheet();
  const [areEditionsShown, setAreEditionsShown] = useState(false);
  const latestFactsheet = chooseFactsheet(fund.latestFactsheets, language);
  if (!latestFactsheet) return <Summary fund={fund} />;

  const { date: latestDate, pageNumber } = latestFactsheet;
  const earlierFactsheets = fund.factsheets?.filter(({ date }) => date < latestDate) ?? [];
  const scheme = funds.data?.schemes.find(({ id }) => id === fund.schemeId);
  const copy = createCopy({ factsheet: latestFactsheet, fund, scheme });
  const openFactsheet = (factsheet, options) => open({ fundId: fund.id, factsheet, ...options });

  return (
    <>
      <Summary fund={fund} factsheet={{ ...latestFactsheet, pageNumber: null }} />
      {pageNumber && (
        <AppText variant="caption" color="secondary">
          {t('factsheets.pageHint', { pageNumber })}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label={t('factsheets.open')}
          isPending={pendingFactsheet === latestFactsheet}
          onPress={() => openFactsheet(latestFactsheet)}
          style={styles.fill}
        />
        <SaveCopyButton copy={copy} variant="tile" />
        <ShareCopyButton copy={copy} variant="tile" label={t('factsheets.share')} />
      </View>
      <DownloadStatus copy={copy} />
      <CopyStatus fund={fund} documentId={copy.id} onOpen={openFactsheet} />
      {(fund.latestFactsheets.length > 1 || earlierFactsheets.length > 0) && (
        <Row style={styles.links}>
          <OtherLanguageButton
            edition={fund.latestFactsheets}
            pendingFactsheet={pendingFactsheet}
            onOpen={openFactsheet}
          />
          {earlierFactsheets.length > 0 && (
            <TextButton
              icon={areEditionsShown ? 'chevron-up' : 'history'}
              label={t('factsheets.earlierEditions')}
              aria-expanded={areEditionsShown}
              onPress={() => setAreEditionsShown(!areEditionsShown)}
            />
          )}
        </Row>
      )}
      {areEditionsShown && (
        <EditionList
          factsheets={earlierFactsheets}
          pendingFactsheet={pendingFactsheet}
          onOpen={openFactsheet}
        />
      )}
      <FactsheetErrorDialog failure={failure} />
    </>
  );
}
