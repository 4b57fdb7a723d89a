// A step is (page, t) => Promise, where t translates a key.

export function combineSteps(steps) {
  return async (page, t) => {
    for (const step of steps) {
      await step(page, t);
    }
  };
}

/** A step that presses the control whose whole name is t(labelKey). */
export const pressControl = (role, labelKey) => (page, t) =>
  page.getByRole(role, { name: t(labelKey), exact: true }).click();

/** A step that makes a method of a fake reject. */
export const injectFailure = (dependencyName, methodName) => page =>
  page.evaluate(
    ([name, method]) => window.preview.dependencies[name].failOn(method),
    [dependencyName, methodName],
  );

export const failWrites = injectFailure('storage', 'setMany');
