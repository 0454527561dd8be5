import { screen } from '@testing-library/react-native';

function findViolation({ type, props }, isNested) {
  const isTextInput = type === 'TextInput';
  const isControl = isTextInput || Boolean(props.onClick ?? props.onPress);
  if (!isControl || props['aria-hidden']) return null;

  const name = props['aria-label'] ?? props.accessibilityLabel;
  const role = isTextInput ? 'textbox' : props.role;
  if (!name) return `A control with role=${role} has no name`;
  if (!role) return `The control with name=${name} has no role`;
  // VoiceOver treats an accessible view as one element and skips its descendants.
  if (isNested)
    return `The control with name=${name} is inside an accessible view`;
  return null;
}

function listViolations(nodes, isNested) {
  return nodes
    .filter(node => node?.props)
    .flatMap(node => [
      findViolation(node, isNested),
      ...listViolations(node.children ?? [], isNested || node.props.accessible),
    ])
    .filter(Boolean);
}

/** Describes each rendered control that a screen reader cannot identify or reach, on covered screens too. */
export function listAccessibilityViolations() {
  return screen.isDetached
    ? []
    : listViolations([screen.toJSON()].flat(), false);
}
