import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/buttons/Button';
import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import { ROUTES } from '../../../constants/routeNames';
import { ERROR_CODES } from '../../../domain/errors';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
  loadAppData,
  selectStartupError,
} from '../../../store/slices/startupSlice';

export default function StartupFailureScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isTooNew =
    useSelector(selectStartupError)?.code === ERROR_CODES.DATABASE_TOO_NEW;
  const [retryStartup] = useAsyncAction(
    () => dispatch(loadAppData()).unwrap(),
    t('startup.retryFailed'),
  );

  return (
    <Screen>
      <ScrollBody>
        <ErrorState
          title={
            isTooNew ? t('startup.tooNew.title') : t('startup.unreadable.title')
          }
          message={
            isTooNew
              ? t('errors.DATABASE_TOO_NEW')
              : t('startup.unreadable.message')
          }
          onRetry={retryStartup}
        >
          {!isTooNew && (
            <Button
              variant="text"
              label={t('startup.restore')}
              onPress={() => navigation.navigate(ROUTES.RESTORE)}
            />
          )}
        </ErrorState>
      </ScrollBody>
    </Screen>
  );
}
