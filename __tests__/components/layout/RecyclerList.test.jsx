import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import RecyclerList from '../../../src/components/layout/RecyclerList';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 100 } } };

function NameList({ names }) {
  return (
    <RecyclerList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

test('ignores the layout event of a removed row', async () => {
  await renderAsync(<NameList names={['Acme', 'Müller']} />);
  const handleLayout = getLayoutHandler(screen.getByText('Müller'));

  await screen.rerenderAsync(<NameList names={['Acme']} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
