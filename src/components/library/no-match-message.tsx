import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '../ui/icon-disc';
import { PillButton } from '../ui/pill-button';
import { StatusMessage } from '../ui/status-message';

interface NoMatchMessageProps {
	/** Whether the Realized filter is on while no script is realized. */
	readonly isRealizedFilterEmpty: boolean;
	readonly onClearFilters: () => void;
}

export function NoMatchMessage({
	isRealizedFilterEmpty,
	onClearFilters,
}: NoMatchMessageProps): ReactNode {
	const { t } = useTranslation();
	return (
		<StatusMessage
			picture={<IconDisc icon={Search} />}
			title={t('library.noMatchTitle')}
			message={t(
				isRealizedFilterEmpty ? 'library.noRealizedMessage' : 'library.noMatchMessage',
			)}
		>
			<PillButton
				variant="secondary"
				label={t('library.clearFilters')}
				onPress={onClearFilters}
				className="self-center"
			/>
		</StatusMessage>
	);
}
