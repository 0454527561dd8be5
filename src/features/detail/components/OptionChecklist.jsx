import ListGroup from '../../../components/layout/ListGroup';
import { useCollapsedLines } from '../hooks/useCollapsedLines';
import ShowAllButton from './content/ShowAllButton';
import OptionCheckbox from './OptionCheckbox';

/**
 * The proposal's optional lines as checkboxes. Renders nothing when it has none.
 * With a stable `onToggle(lineItemId)`, a tap renders only its own row.
 */
export default function OptionChecklist({
  title,
  proposal,
  selectedLineItemIds,
  onToggle,
}) {
  const optionalLines = useCollapsedLines(
    proposal.lineItems.filter(({ isOptional }) => isOptional),
  );
  if (optionalLines.lineCount === 0) return null;

  return (
    <>
      <ListGroup title={title}>
        {optionalLines.visibleLineItems.map(lineItem => (
          <OptionCheckbox
            key={lineItem.id}
            lineItem={lineItem}
            currency={proposal.currency}
            isChecked={selectedLineItemIds.includes(lineItem.id)}
            onToggle={onToggle}
          />
        ))}
      </ListGroup>
      <ShowAllButton lines={optionalLines} />
    </>
  );
}
