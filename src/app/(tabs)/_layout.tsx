import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/layout/tab-bar';
import { UnsavedDraftFrame } from '@/components/layout/unsaved-draft-frame';

export default function TabsLayout(): ReactNode {
	return (
		<UnsavedDraftFrame>
			<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
				<Tabs.Screen name="index" />
				<Tabs.Screen name="prompts" />
				<Tabs.Screen name="settings" />
			</Tabs>
		</UnsavedDraftFrame>
	);
}
