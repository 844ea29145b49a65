import { type Context, use } from 'react';

/** Returns the value of `context`, and throws if no provider is above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
	const value = use(context);
	if (value === null) throw new Error('A required context has no provider above this component.');
	return value;
}
