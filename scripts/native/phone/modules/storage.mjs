/** AsyncStorage's SQLite databases, kept on the phone between runs. */
export const storage = {
  name: 'RNAsyncStorage',
  spec: '@react-native-async-storage/async-storage/src/native-module/NativeAsyncStorage.ts',
  create({ phone: { databases }, timers }) {
    const using = work =>
      timers.deferred((name, ...args) =>
        work((databases[name] ??= new Map()), ...args),
      );
    return {
      getValues: using((rows, keys) =>
        keys.map(key => ({ key, value: rows.get(key) ?? null })),
      ),
      setValues: using((rows, entries) => {
        entries.forEach(({ key, value }) => rows.set(key, value));
        return entries;
      }),
      removeValues: using((rows, keys) =>
        keys.forEach(key => rows.delete(key)),
      ),
      getKeys: using(rows => [...rows.keys()]),
    };
  },
};
