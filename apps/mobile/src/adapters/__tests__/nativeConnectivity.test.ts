import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from '../nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('checks our own server on both platforms', () => {
  createNativeConnectivity('https://api.example.org');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.org/health',
      useNativeReachability: false,
    }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, [true]],
  [{ isConnected: true, isInternetReachable: false }, [false]],
  [{ isConnected: false, isInternetReachable: null }, [false]],
  [{ isConnected: true, isInternetReachable: null }, []],
])('reports %j as %j', (state, expectedReports) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener(state));
  const reports = [];

  createNativeConnectivity('https://api.example.org').addListener((value) => reports.push(value));

  expect(reports).toEqual(expectedReports);
});
