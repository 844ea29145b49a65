import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/icon-button';
import { TextField } from '../ui/text-field';

interface SearchFieldProps {
	readonly onChangeText: (text: string) => void;
	readonly onClear: () => void;
}

export function SearchField({ onChangeText, onClear }: SearchFieldProps): ReactNode {
	const { t } = useTranslation();
	const [hasText, setHasText] = useState(false);
	const [clearCount, setClearCount] = useState(0);

	function clearText(): void {
		setHasText(false);
		setClearCount(clearCount + 1);
		onClear();
	}

	return (
		<TextField
			key={clearCount}
			autoFocus={clearCount > 0}
			role="searchbox"
			icon={Search}
			label={t('library.search')}
			enterKeyHint="search"
			autoCapitalize="none"
			autoCorrect={false}
			onChangeText={(text) => {
				setHasText(text !== '');
				onChangeText(text);
			}}
			accessory={
				hasText && (
					<IconButton
						icon={X}
						tone="muted"
						label={t('library.clearSearch')}
						onPress={clearText}
					/>
				)
			}
		/>
	);
}
