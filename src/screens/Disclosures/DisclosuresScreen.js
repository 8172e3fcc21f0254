import { useTranslation } from 'react-i18next';

import { AppText, Card, Screen } from '../../components';

const TOPICS = ['risk', 'defaultStrategy', 'conservativeFund', 'prices', 'planningTools', 'privacy'];

export function DisclosuresScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.links.Disclosures')}>
      {TOPICS.map((topic) => (
        <Card key={topic} title={t(`disclosures.${topic}.title`)}>
          <AppText color="secondary">{t(`disclosures.${topic}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
