import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SeminarDetail } from './SeminarDetail';
import { ResourceView, Screen } from '../../components';
import { SeminarEmptyState } from '../../components/Seminar/SeminarEmptyState';
import { useSeminar } from '../../hooks/useSeminars';
import { selectIsMember } from '../../store/sessionSlice';
import { SignInPrompt } from '../SignIn/SignInPrompt';

// An ID that is too long to exist is a 400.
const NOT_FOUND_CODES = ['notFound', 'invalidRequest'];

export function SeminarDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  const resource = useSeminar(route.params.seminarId);
  const isNotFound = NOT_FOUND_CODES.includes(resource.error?.code);

  if (resource.data && !isNotFound) return <SeminarDetail resource={resource} />;
  if (!isMember && !resource.isLoading) return <SignInPrompt />;
  return (
    <Screen title={t('seminars.detail.title')}>
      {isNotFound ? (
        <SeminarEmptyState name="notFound" onPress={() => navigation.popTo('Seminars')} />
      ) : (
        <ResourceView resource={resource} />
      )}
    </Screen>
  );
}
