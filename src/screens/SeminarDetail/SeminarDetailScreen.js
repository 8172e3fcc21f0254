import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SeminarDetail } from './SeminarDetail';
import { ResourceView, Screen } from '../../components';
import { SeminarEmptyState } from '../../components/Seminar/SeminarEmptyState';
import { isNotFound } from '../../hooks/useResource';
import { useSeminar } from '../../hooks/useSeminars';
import { selectIsMember } from '../../store/sessionSlice';
import { SignInPrompt } from '../SignIn/SignInPrompt';

export function SeminarDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  const resource = useSeminar(route.params.seminarId);

  if (resource.data && !isNotFound(resource)) return <SeminarDetail resource={resource} />;
  if (!isMember && !resource.isLoading) return <SignInPrompt />;
  return (
    <Screen title={t('seminars.detail.title')}>
      {isNotFound(resource) ? (
        <SeminarEmptyState name="notFound" onPress={() => navigation.popTo('Seminars')} />
      ) : (
        <ResourceView resource={resource} />
      )}
    </Screen>
  );
}
