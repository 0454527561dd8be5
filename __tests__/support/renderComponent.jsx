import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import OverlayProvider from '../../src/components/layout/OverlayProvider';
import { FormatterContext } from '../../src/contexts/FormatterContext';
import { createFormatter } from '../../src/domain/formatter';
import { i18n } from '../../src/i18n';

export const formatter = createFormatter({
  locale: 'en-US',
  decimalSeparator: '.',
});

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>
        <OverlayProvider>{children}</OverlayProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}

/** Renders a component that needs no store or navigator, in US English. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
