import { renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { DataProvider, useAccountStatus, useSession } from '../src/data';
import { ServicesProvider } from '../src/ports/ServicesProvider';

function LoadingGate({ children }) {
  const { status: sessionStatus } = useSession();
  const { status: accountStatus } = useAccountStatus();
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && (sessionStatus === 'signedOut' || accountStatus !== 'loading'))
    setHasLoaded(true);
  return hasLoaded ? children : null;
}

/** Renders `useHook` on `services`, as a launch of the app does. The device language is German. */
export function renderDataHook(useHook, services, initialProps) {
  function Providers({ children }) {
    return (
      <ServicesProvider services={services}>
        <DataProvider deviceLanguage="de">
          <LoadingGate>{children}</LoadingGate>
        </DataProvider>
      </ServicesProvider>
    );
  }
  return renderHook(useHook, { wrapper: Providers, initialProps });
}
