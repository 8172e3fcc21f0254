import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EnrolmentDialog } from './EnrolmentDialog';
import { useBiometricCapability } from '../../hooks/useBiometricCapability';
import { biometricsDeclined, selectIsBiometricOfferPending } from '../../store/biometricsSlice';

function OfferDialog() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { availability, method } = useBiometricCapability();
  return (
    availability === 'available' && (
      <EnrolmentDialog
        method={method}
        cancelLabel={t('biometrics.enrolment.decline')}
        onCancel={() => dispatch(biometricsDeclined())}
      />
    )
  );
}

/** Offers biometric unlock after a hosted sign-in, until the member accepts or declines it. */
export function BiometricOffer() {
  return useSelector(selectIsBiometricOfferPending) && <OfferDialog />;
}
