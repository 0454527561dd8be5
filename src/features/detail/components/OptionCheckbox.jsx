import { memo } from 'react';
import CheckboxRow from '../../../components/forms/CheckboxRow';
import { useLabels } from '../../../components/proposal/useLabels';

function OptionCheckbox({ lineItem, currency, isChecked, onToggle }) {
  const labels = useLabels();
  return (
    <CheckboxRow
      title={lineItem.description}
      value={labels.formatLineAmount(lineItem, currency)}
      isChecked={isChecked}
      onChange={() => onToggle(lineItem.id)}
    />
  );
}

export default memo(OptionCheckbox);
