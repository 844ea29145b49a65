import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeMinus from 'lucide-react-native/icons/badge-minus';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPro } from '@/hooks/use-entitlement';

import { ListRow } from '../ui/list-row';

/** Each is also a translation key under `scriptActions`. */
export type ScriptAction =
	'markRealized' | 'unmarkRealized' | 'exportText' | 'exportPdf' | 'delete';

const ACTION_ICONS: Record<ScriptAction | 'revert', LucideIcon> = {
	markRealized: BadgeCheck,
	unmarkRealized: BadgeMinus,
	exportText: FileText,
	exportPdf: FileDown,
	revert: Undo2,
	delete: Trash,
};

interface ScriptMenuProps<Action> {
	readonly actions: readonly Action[];
	readonly disabledActions?: readonly Action[];
	readonly onSelect: (action: Action) => void;
}

export function ScriptMenu<Action extends ScriptAction | 'revert'>({
	actions,
	disabledActions = [],
	onSelect,
}: ScriptMenuProps<Action>): ReactNode {
	const { t } = useTranslation();
	const isPro = useIsPro();
	return (
		<View className="gap-1">
			{actions.map((action) => {
				const name: ScriptAction | 'revert' = action;
				return (
					<ListRow
						key={name}
						icon={ACTION_ICONS[name]}
						label={t(`scriptActions.${name}`)}
						badge={name === 'exportPdf' && !isPro ? t('common.pro') : undefined}
						accessory={null}
						isDestructive={name === 'delete'}
						isDisabled={disabledActions.includes(action)}
						onPress={() => onSelect(action)}
					/>
				);
			})}
		</View>
	);
}
