import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import Notice from '../../../../components/feedback/Notice';
import AmountRow from '../../../../components/proposal/AmountRow';
import { useFormatter } from '../../../../contexts/FormatterContext';
import { isRecurringOnly } from '../../../../domain/totals';
import DetailCard from './DetailCard';

export default function ScheduleCard({ proposal, totals }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  if (proposal.installments.length === 0 || isRecurringOnly(totals))
    return null;

  const { installmentAmounts } = totals;
  const hasAmounts = installmentAmounts.length > 0;
  return (
    <DetailCard icon={ChartPie} title={t('document.paymentSchedule')}>
      {proposal.installments.map(({ label, percent }, index) => (
        <AmountRow
          key={index}
          label={[formatPercent(percent), label].filter(Boolean).join(' · ')}
          value={
            hasAmounts
              ? formatMoney(installmentAmounts[index], proposal.currency)
              : '–'
          }
        />
      ))}
      {!hasAmounts && (
        <Notice tone="warning" message={t('validation.invalidPercentSum')} />
      )}
    </DetailCard>
  );
}
