import ChartPie from 'lucide-react-native/icons/chart-pie';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../../components/layout/ActionSheet';
import ListGroup from '../../../../components/layout/ListGroup';
import ListRow from '../../../../components/layout/ListRow';
import { useDocumentTranslator } from '../../hooks/terms/useDocumentTranslator';

function createPresets(translateDocument) {
  const deposit = translateDocument('wizard.schedule.labels.deposit');
  const milestone = translateDocument('wizard.schedule.labels.milestone');
  const balance = translateDocument('wizard.schedule.labels.balance');
  return [
    [
      { label: deposit, percent: '50' },
      { label: balance, percent: '50' },
    ],
    [
      { label: deposit, percent: '30' },
      { label: balance, percent: '70' },
    ],
    [
      { label: deposit, percent: '40' },
      { label: milestone, percent: '40' },
      { label: balance, percent: '20' },
    ],
  ];
}

/** Calls `onSelect(installments)` with a preset, or with the first row of a custom schedule. */
export default function SchedulePresetPicker({ onSelect }) {
  const { t } = useTranslation();
  const translateDocument = useDocumentTranslator();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const presetActions = createPresets(translateDocument).map(installments => ({
    label: installments.map(({ percent }) => percent).join(' / '),
    subtitle: installments.map(({ label }) => label).join(' · '),
    icon: ChartPie,
    onPress: () => onSelect(installments),
  }));
  const customAction = {
    label: t('wizard.schedule.custom'),
    subtitle: t('wizard.schedule.customHint'),
    icon: Pencil,
    onPress: () =>
      onSelect([
        {
          label: translateDocument('wizard.schedule.payment', { number: 1 }),
          percent: '100',
        },
      ]),
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon={ChartPie}
          title={t('wizard.schedule.add')}
          subtitle={t('wizard.schedule.addHint')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <ActionSheet
        isVisible={isSheetVisible}
        title={t('proposal.fields.installments')}
        actions={[...presetActions, customAction]}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
