import CheckboxRow from '../../../components/forms/CheckboxRow';
import ListGroup from '../../../components/layout/ListGroup';
import { useLabels } from '../../../components/proposal/useLabels';

/** The proposal's optional lines as checkboxes. Renders nothing when it has none. */
export default function OptionChecklist({
  title,
  proposal,
  selectedLineItemIds,
  onChange,
}) {
  const labels = useLabels();
  const optionalLineItems = proposal.lineItems.filter(
    ({ isOptional }) => isOptional,
  );
  if (optionalLineItems.length === 0) return null;

  function changeSelection(lineItemId, isChecked) {
    const otherIds = selectedLineItemIds.filter(id => id !== lineItemId);
    onChange(isChecked ? [...otherIds, lineItemId] : otherIds);
  }

  return (
    <ListGroup title={title}>
      {optionalLineItems.map(lineItem => (
        <CheckboxRow
          key={lineItem.id}
          title={lineItem.description}
          value={labels.formatLineAmount(lineItem, proposal.currency)}
          isChecked={selectedLineItemIds.includes(lineItem.id)}
          onChange={isChecked => changeSelection(lineItem.id, isChecked)}
        />
      ))}
    </ListGroup>
  );
}
