import { useDispatch, useSelector } from 'react-redux';
import { isRecurringOnly } from '../../../../domain/totals';
import {
  changeDraft,
  selectDraftPricing,
  selectDraftTotals,
} from '../../../../store/slices/draftSlice';
import ScheduleEditor from './ScheduleEditor';
import SchedulePresetPicker from './SchedulePresetPicker';

export default function PaymentSchedule() {
  const dispatch = useDispatch();
  const { currency, installments } = useSelector(selectDraftPricing);
  const totals = useSelector(selectDraftTotals);

  function changeInstallments(nextInstallments) {
    dispatch(changeDraft({ installments: nextInstallments }));
  }

  if (isRecurringOnly(totals)) return null;
  if (installments.length === 0)
    return <SchedulePresetPicker onSelect={changeInstallments} />;
  return (
    <ScheduleEditor
      installments={installments}
      amounts={totals.installmentAmounts}
      currency={currency}
      onChange={changeInstallments}
    />
  );
}
