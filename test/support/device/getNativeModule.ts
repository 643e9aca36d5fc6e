// jest-expo creates a new mock for each request, so the ones that libraries receive are recorded as they load.
const modulesCore = jest.requireMock('expo-modules-core');
const modulesByName = new Map();

for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requireModule = modulesCore[functionName];
  modulesCore[functionName] = (name: string) => {
    if (!modulesByName.has(name)) modulesByName.set(name, requireModule(name));
    return modulesByName.get(name);
  };
}

/** Returns the mock of a native module. This file must be imported before the library that uses the module. */
export function getNativeModule(name: string) {
  return modulesCore.requireNativeModule(name);
}
