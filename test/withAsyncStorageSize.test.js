import withAsyncStorageSize from '../plugins/withAsyncStorageSize';

jest.mock('expo/config-plugins', () => ({ withGradleProperties: (config, modify) => modify(config) }));

test('the plugin replaces the size and keeps the other Gradle properties', () => {
  const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const sizeProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '6' };

  const { modResults } = withAsyncStorageSize({ modResults: [sizeProperty, otherProperty] }, { sizeInMegabytes: 200 });

  expect(modResults).toEqual([otherProperty, { ...sizeProperty, value: '200' }]);
});
