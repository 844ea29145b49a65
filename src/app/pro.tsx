import type { ReactNode } from 'react';

import { ProScreen } from '@/components/pro/pro-screen';
import { useEntitlementQuery } from '@/hooks/use-entitlement';

export default function ProRoute(): ReactNode {
	const { data: isPro } = useEntitlementQuery();
	return isPro === undefined ? null : <ProScreen isPro={isPro} />;
}
