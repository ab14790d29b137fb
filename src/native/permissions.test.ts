/** Loads the adapter on `operatingSystem`, where every request ends with `status`. */
function loadAdapter(operatingSystem, status) {
  const request = jest.fn().mockResolvedValue(status);
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: operatingSystem } }));
  jest.doMock('react-native-permissions', () => ({
    ...require('react-native-permissions/mock'),
    request,
  }));
  return { permissions: require('./permissions').permissions, request };
}

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])('on %s the %s requests %s', async (operatingSystem, name, expectedPermission) => {
  const { permissions, request } = loadAdapter(operatingSystem, 'granted');

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('the status %s resolves to %s', async (status, expected) => {
  const { permissions } = loadAdapter('ios', status);

  expect(await permissions.requestPermission('camera')).toBe(expected);
});
