import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_PDF_SCRIPT_COUNT } from '@/constants/pdf-limits';
import type { ExportFormat } from '@/types/file-sharer';

import { ListRow } from '../ui/list-row';
import { SheetHeader } from '../ui/sheet-header';

interface ExportFormatSheetProps {
	readonly onSelect: (format: ExportFormat) => void;
}

export function ExportFormatSheet({ onSelect }: ExportFormatSheetProps): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<SheetHeader title={t('export.library')} description={t('export.libraryDescription')} />
			<View>
				<ListRow
					icon={FileText}
					label={t('export.formats.txt')}
					description={t('export.formats.txtHint')}
					onPress={() => onSelect('txt')}
				/>
				<ListRow
					icon={BookOpen}
					label={t('export.formats.pdf')}
					description={t('export.formats.pdfHint', { limit: MAX_PDF_SCRIPT_COUNT })}
					onPress={() => onSelect('pdf')}
				/>
			</View>
		</>
	);
}
