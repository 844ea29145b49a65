import type { ReactNode } from 'react';

import type { FakeNotifier } from '../fakes/fake-notifier';

export function NotifierControls(_props: { readonly notifier: FakeNotifier }): ReactNode {
	return null;
}
