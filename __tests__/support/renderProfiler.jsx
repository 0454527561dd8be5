import { Profiler } from 'react';

const renderedIds = new Set();

/** Returns a module for `jest.mock` whose default export is the real component inside a Profiler. */
export function profileModule({ default: Component }, getId) {
  function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={id => renderedIds.add(id)}>
        <Component {...props} />
      </Profiler>
    );
  }
  return { __esModule: true, default: ProfiledComponent };
}

/** Returns the sorted ids of the profiled components that render during `action`. */
export async function recordRenders(action) {
  renderedIds.clear();
  await action();
  return [...renderedIds].sort();
}
