import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/ui/pill-button';
import { SheetHeader } from '@/components/ui/sheet-header';
import { Touchable } from '@/components/ui/touchable';
import { useOverlayActions } from '@/providers/overlay-provider';

import { BillingControls } from './billing-controls';
import { ChoiceControl } from './choice-control';
import { FileControls } from './file-controls';
import { NotifierControls } from './notifier-controls';
import { SampleLibraryControls } from './sample-library-controls';
import type { FakeBilling } from '../fakes/fake-billing';
import type { FakeNotifier } from '../fakes/fake-notifier';
import type { FaultyFiles } from '../fakes/faulty-files';
import type { FaultyStorage } from '../fakes/faulty-storage';

// Tailwind scans src/ only, so a class that the app does not use has no effect here.
const styles = StyleSheet.create({
	handle: { position: 'absolute', top: '50%', left: 0, minWidth: 14, justifyContent: 'center' },
	grip: { width: 6, height: 48, marginLeft: 2 },
});

interface ControlPanelProps {
	readonly storage: FaultyStorage;
	readonly notifier: FakeNotifier;
	readonly billing: FakeBilling;
	readonly files: FaultyFiles;
}

/** A thin handle in the left gutter that opens a sheet with the outcome of each fake. */
export function ControlPanel({ storage, notifier, billing, files }: ControlPanelProps): ReactNode {
	const { presentSheet } = useOverlayActions();

	function openPanel(): void {
		void presentSheet((close) => (
			<>
				<View className="flex-row items-center justify-between">
					<SheetHeader title="Control panel" />
					<PillButton size="small" variant="secondary" label="Hide" onPress={close} />
				</View>
				<SampleLibraryControls />
				<ChoiceControl
					label="Database disk"
					options={['free', 'full']}
					initialOption={storage.isDiskFull() ? 'full' : 'free'}
					onChange={(option) => storage.setDiskFull(option === 'full')}
				/>
				<NotifierControls notifier={notifier} />
				<BillingControls billing={billing} />
				<FileControls files={files} />
			</>
		));
	}

	return (
		<Touchable label="Control panel" onPress={openPanel} style={styles.handle}>
			<View className="rounded-full bg-foreground opacity-40" style={styles.grip} />
		</Touchable>
	);
}
