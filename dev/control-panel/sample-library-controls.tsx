import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ToggleChip } from '@/components/ui/toggle-chip';
import { useLanguage } from '@/hooks/use-language';
import { useRefreshJournal } from '@/hooks/use-refresh-journal';
import { useDatabase } from '@/providers/journal-provider';
import { type ImportedScript, importScripts } from '@/services/script-service';
import { indexPendingScripts } from '@/services/search-index-service';

import { createExtremeScripts, createSampleScripts } from '../sample-library/sample-scripts';

const SCRIPT_COUNTS = [30, 100, 1000, 10_000];
const IMPORT_BATCH_SIZE = 250;

export function SampleLibraryControls(): ReactNode {
	const database = useDatabase();
	const language = useLanguage();
	const refreshJournal = useRefreshJournal();
	const [statusText, setStatusText] = useState('');

	async function addScripts(scripts: readonly ImportedScript[]): Promise<void> {
		try {
			for (let start = 0; start < scripts.length; start += IMPORT_BATCH_SIZE) {
				setStatusText(`Adding ${start} of ${scripts.length}`);
				await importScripts(database, scripts.slice(start, start + IMPORT_BATCH_SIZE));
			}
			setStatusText('Indexing');
			await indexPendingScripts(database);
			await refreshJournal();
			setStatusText(`Added ${scripts.length} scripts`);
		} catch (error) {
			setStatusText(String(error));
		}
	}

	return (
		<View>
			<AppText variant="sectionLabel" tone="muted">
				Add sample scripts
			</AppText>
			<View className="flex-row flex-wrap gap-x-2">
				{SCRIPT_COUNTS.map((count) => (
					<ToggleChip
						key={count}
						text={`${count} scripts`}
						onPress={() =>
							void addScripts(
								createSampleScripts(count, language, database.generateUuid),
							)
						}
					/>
				))}
				<ToggleChip
					text="Long text and 500 tags"
					onPress={() =>
						void addScripts(createExtremeScripts(language, database.generateUuid))
					}
				/>
			</View>
			<AppText variant="caption" tone="muted">
				{statusText}
			</AppText>
		</View>
	);
}
