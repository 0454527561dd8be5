import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import LoadingState from '../../../components/feedback/LoadingState';
import RetryNotice from '../../../components/feedback/RetryNotice';
import {
  loadRemainingSummaries,
  selectHasPageFailed,
} from '../../../store/slices/historySlice';

/** The end of the list until every page has loaded. */
export default function RemainingRowsStatus() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasPageFailed = useSelector(selectHasPageFailed);
  if (!hasPageFailed) return <LoadingState />;

  return (
    <RetryNotice
      message={t('history.loadFailed')}
      onRetry={() => dispatch(loadRemainingSummaries())}
    />
  );
}
