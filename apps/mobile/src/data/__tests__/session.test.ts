import { act } from '@testing-library/react-native';
import { buildAccountSnapshot, buildProfile } from '@venula/domain/testing';
import { createInMemoryServices } from '../../../../../dev/stand-ins/in-memory/createInMemoryServices';
import { renderDataHook } from '../../../test/renderDataHook';
import {
  getErrorCode,
  useAuthActions,
  useOptionalProfile,
  usePreferences,
  useProfile,
  useSession,
  useSyncStatus,
} from '..';

const CREDENTIALS = { email: 'patient@example.org', password: 'a-long-test-password' };

function useAccount() {
  return {
    session: useSession(),
    profile: useOptionalProfile(),
    ...usePreferences(),
    ...useAuthActions(),
    ...useSyncStatus(),
  };
}

describe('preferences', () => {
  it("start with the device's language", async () => {
    const { result } = await renderDataHook(useAccount, createInMemoryServices());

    expect(result.current).toMatchObject({ language: 'de', theme: 'system' });
  });

  it("keep a visitor's choice for the next launch", async () => {
    const services = createInMemoryServices();
    const firstLaunch = await renderDataHook(useAccount, services);
    await act(() => firstLaunch.result.current.setLanguage('es'));
    await firstLaunch.unmount();

    const { result } = await renderDataHook(useAccount, services);

    expect(result.current.language).toBe('es');
  });

  it('pass from a visitor to the new profile', async () => {
    const services = createInMemoryServices();
    const { result } = await renderDataHook(useAccount, services);
    await act(() => result.current.setTheme('dark'));

    await act(() => result.current.registerAccount(CREDENTIALS));

    expect(services.apiClient.accounts[0].snapshot.profile).toMatchObject({
      language: 'de',
      theme: 'dark',
    });
  });

  it('follow the profile after sign-in', async () => {
    const services = createInMemoryServices();
    const snapshot = buildAccountSnapshot({ profile: buildProfile({ language: 'es' }) });
    services.apiClient.addAccount({ password: CREDENTIALS.password, snapshot });
    const { result } = await renderDataHook(useAccount, services);

    await act(() => result.current.signIn(CREDENTIALS));

    expect(result.current.language).toBe('es');
  });
});

describe('the session', () => {
  it('stays signed out after a wrong password', async () => {
    const { result } = await renderDataHook(useAccount, createInMemoryServices());

    const errorCode = await result.current.signIn(CREDENTIALS).catch(getErrorCode);

    expect([errorCode, result.current.session.status]).toEqual([
      'invalid_credentials',
      'signedOut',
    ]);
  });

  it('stays signed in and reports an expired token', async () => {
    const services = createInMemoryServices(buildAccountSnapshot());
    const { result } = await renderDataHook(useAccount, services);
    services.apiClient.expireSessions();

    await act(() => result.current.refresh());

    expect(result.current.session).toMatchObject({ status: 'signedIn', isExpired: true });
  });

  it('shows a corrected e-mail address', async () => {
    const { result } = await renderDataHook(
      useAccount,
      createInMemoryServices(buildAccountSnapshot()),
    );

    await act(() => result.current.requestEmailVerification('Corrected@example.org'));

    expect(result.current.session.email).toBe('corrected@example.org');
  });

  it('deletes the temporary files on sign-out', async () => {
    const services = createInMemoryServices(buildAccountSnapshot());
    const { result } = await renderDataHook(useAccount, services);
    jest.spyOn(services.fileSystem, 'deleteTemporaryFiles');

    await act(() => result.current.signOut());

    expect(services.fileSystem.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('lets a closing screen read the last profile after sign-out', async () => {
    const useClosingScreen = () => ({ profile: useProfile(), ...useAuthActions() });
    const { result } = await renderDataHook(
      useClosingScreen,
      createInMemoryServices(buildAccountSnapshot()),
    );

    await act(() => result.current.signOut());

    expect(result.current.profile.email).toBe(CREDENTIALS.email);
  });
});
