import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { goBack } from '@/hooks/go-back';
import { useOpenScript } from '@/hooks/use-open-script';
import { useDraftManager } from '@/providers/journal-provider';

import { NotFoundScreen } from '../layout/not-found-screen';

/** Handles foretold://script/<id>: gives way to the editor, or says that the script is gone. */
export function ScriptLinkScreen(): ReactNode {
	const { id } = useLocalSearchParams<{ id: string }>();
	const draftManager = useDraftManager();
	const { showActiveDraft } = useOpenScript();
	const [isMissing, setIsMissing] = useState(false);

	const handleResult = useEffectEvent((isFound: boolean) => {
		if (!isFound) return setIsMissing(true);
		goBack();
		showActiveDraft();
	});
	useEffect(() => {
		draftManager.openDraft(id).then(handleResult, () => handleResult(false));
	}, [draftManager, id]);

	return isMissing ? <NotFoundScreen subject="script" /> : null;
}
