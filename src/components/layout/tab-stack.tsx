import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** The navigator of a tab that has screens of its own. */
export function TabStack(): ReactNode {
	return <Stack screenOptions={{ headerShown: false }} />;
}
