import type { ReactNode } from 'react';

import type { FakeBilling } from '../fakes/fake-billing';

export function BillingControls(_props: { readonly billing: FakeBilling }): ReactNode {
	return null;
}
