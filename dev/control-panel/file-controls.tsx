import type { ReactNode } from 'react';

import { ChoiceControl } from './choice-control';
import { FILE_FAULTS, type FaultyFiles } from '../fakes/faulty-files';

const SLOW_WRITE_DELAY_MS = 3000;

export function FileControls({ files }: { readonly files: FaultyFiles }): ReactNode {
	return (
		<>
			<ChoiceControl
				label="File fault"
				options={FILE_FAULTS}
				initialOption={files.getFault()}
				onChange={files.setFault}
			/>
			<ChoiceControl
				label="File speed"
				options={['normal', 'slow']}
				initialOption={files.getDelayMs() > 0 ? 'slow' : 'normal'}
				onChange={(speed) => files.setDelayMs(speed === 'slow' ? SLOW_WRITE_DELAY_MS : 0)}
			/>
		</>
	);
}
