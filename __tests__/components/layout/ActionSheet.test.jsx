import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import ActionSheet from '../../../src/components/layout/ActionSheet';
import Sheet from '../../../src/components/layout/Sheet';
import { pressButton } from '../../support/controls';
import { renderComponent } from '../../support/renderComponent';

function TemplateMenu() {
  const [sheetName, setSheetName] = useState('menu');
  const closeSheet = () => setSheetName(null);
  return (
    <>
      <Sheet
        isVisible={sheetName === 'rename'}
        title="Rename template"
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title="Website"
        actions={[{ label: 'Rename', onPress: () => setSheetName('rename') }]}
        onClose={closeSheet}
      />
    </>
  );
}

test('lets an action open another sheet as the menu closes', async () => {
  renderComponent(<TemplateMenu />);

  await pressButton('Rename');

  expect(screen.getByRole('heading')).toHaveTextContent('Rename template');
});
