import { useContext, type Context } from 'react';

/** Returns the value of `context`, and throws when no provider of `contextName` is mounted. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}
