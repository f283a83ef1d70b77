import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when it is used outside the context's provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === undefined) throw new Error(`${name} has no value in this part of the tree`);
    return value;
  }
  return [context, useRequiredContext];
}
