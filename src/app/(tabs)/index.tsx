import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/layout/page-header';
import { ScrollPage } from '@/components/layout/scroll-page';

export default function TabRoute(): ReactNode {
	const { t } = useTranslation();
	return (
		<ScrollPage>
			<PageHeader title={t('tabs.library')} />
		</ScrollPage>
	);
}
