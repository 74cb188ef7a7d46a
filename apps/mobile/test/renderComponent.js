import { render } from '@testing-library/react-native';
import { DesignSystemProvider } from '../src/design-system';
import { I18nProvider } from '../src/i18n';

/** Renders a component that needs the theme and the language, but no data and no navigator. */
export function renderComponent(element, { language = 'en' } = {}) {
  function Providers({ children }) {
    return (
      <I18nProvider language={language}>
        <DesignSystemProvider colorScheme="light">{children}</DesignSystemProvider>
      </I18nProvider>
    );
  }
  return render(element, { wrapper: Providers });
}
