import { addConfigureCall } from './withFirebaseConfigure';

jest.mock('expo/config-plugins', () => ({}));

test('a second prebuild adds no second call', () => {
  const expected = addConfigureCall('    let delegate = ReactNativeDelegate()\n');

  expect(addConfigureCall(expected)).toBe(expected);
});

test('an unrecognized AppDelegate fails the prebuild', () => {
  expect(() => addConfigureCall('class AppDelegate {}')).toThrow('FirebaseApp.configure()');
});
